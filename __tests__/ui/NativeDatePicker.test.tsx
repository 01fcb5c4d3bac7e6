import { runInThisContext } from 'node:vm';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Jest hands tests a copy of process.env, and only the real one changes the time zone.
const hostEnvironment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const PROPS = {
  title: 'Start',
  value: '2026-04-01',
  minimumDate: '2026-03-08',
  maximumDate: '2026-11-01',
};

const PLATFORM_DRIVERS = {
  ios: {
    getOptions: () => screen.getByTestId('native-date-picker').props,
    confirm: () => fireEvent.press(screen.getByRole('button', { name: '完了' })),
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'やめる' })),
  },
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    // The dialog reports its value only when the user confirms.
    confirm: () => undefined,
    cancel: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
};
const driver = PLATFORM_DRIVERS[Platform.OS];

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeDatePicker {...PROPS} {...callbacks} />);
  return callbacks;
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => {
  hostEnvironment.TZ = originalTimeZone;
});

describe.each([
  ['Asia/Tokyo', '2026-04-01T03:00:00.000Z'],
  ['America/Los_Angeles', '2026-04-01T19:00:00.000Z'],
  ['Pacific/Kiritimati', '2026-03-31T22:00:00.000Z'],
])('on a phone in %s', (timeZone, expectedNoon) => {
  beforeEach(() => {
    hostEnvironment.TZ = timeZone;
  });

  test('the picker opens at local noon of its value', () => {
    renderPicker();

    expect(driver.getOptions().value.toISOString()).toBe(expectedNoon);
  });

  test('the limits keep their calendar days', () => {
    renderPicker();

    const { minimumDate, maximumDate } = driver.getOptions();
    expect([minimumDate.toDateString(), maximumDate.toDateString()]).toEqual([
      'Sun Mar 08 2026',
      'Sun Nov 01 2026',
    ]);
  });

  test.each([0, 23])('15 April picked at hour %d is confirmed as 15 April', (hour) => {
    const { onConfirm } = renderPicker();

    act(() => driver.getOptions().onValueChange({}, new Date(2026, 3, 15, hour)));
    driver.confirm();

    expect(onConfirm.mock.calls).toEqual([['2026-04-15']]);
  });
});

test('cancelling confirms no date', () => {
  const { onConfirm, onCancel } = renderPicker();

  driver.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a re-render does not open another Android dialog', () => {
  renderPicker();
  DateTimePickerAndroid.open.mockClear();

  screen.rerender(<NativeDatePicker {...PROPS} onConfirm={jest.fn()} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

test('the iOS calendar is narrower than the window', () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'ios');
  renderPicker();
  replacedPlatform.restore();

  expect(screen.getByTestId('native-date-picker')).toHaveStyle({
    maxWidth: Dimensions.get('window').width - 32,
  });
});
