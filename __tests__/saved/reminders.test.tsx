import { act, fireEvent, screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { pressControl, waitForIdle } from '../support/renderApp';
import { deleteFromHome, EMAIL, openDetail, renderAccount, signOut } from './savedApp';

const WITH_REMINDER = { reminderDaysBefore: 3 };
const getScheduled = (app) => app.adapters.reminders.getScheduledReminders();
const parseMorning = (date) => Date.parse(`${date}T07:00+09:00`);

async function switchReminder(isEnabled) {
  await openDetail();
  await pressControl(/^Reminder/);
  fireEvent(screen.getByLabelText('Remind me'), 'valueChange', isEnabled);
  await waitForIdle();
}

test('permission is not requested before a reminder is switched on', async () => {
  const app = await renderAccount([WITH_REMINDER]);
  await openDetail();
  await pressControl(/^Reminder/);
  expect(app.adapters.reminders.getPermissionRequestCount()).toBe(0);
});

test('switching it on schedules it three days before the date', async () => {
  const app = await renderAccount();
  await switchReminder(true);
  expect(getScheduled(app)).toEqual([
    {
      simulationId: 'plot-a',
      triggerAt: parseMorning('2026-09-09'),
      title: 'Plot A',
      body: 'Expected to reach its target on Sat 12 Sep.',
    },
  ]);
});

test('the sheet shows the day that results from the chosen timing', async () => {
  await renderAccount();
  await switchReminder(true);
  await pressControl('7 days before', 'radio');
  expect(screen.getByText('Reminder on Sat 5 Sep at 7:00.')).toBeOnTheScreen();
});

test('a refused permission leaves it off and points to Settings', async () => {
  const app = await renderAccount([{}], {
    arrange: ({ adapters }) => adapters.reminders.setPermissionAnswer(false),
  });
  await switchReminder(true);
  expect(getScheduled(app)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('it is rescheduled when the date is refreshed', async () => {
  const app = await renderAccount([WITH_REMINDER]);
  app.api.setObservations(STATION_IDS.yokohama, '2026-08-21', { meanC: [35, 35, 35, 35, 35] });
  await app.restart();
  expect(getScheduled(app)).toMatchObject([{ triggerAt: parseMorning('2026-09-07') }]);
});

test('a tap opens the simulation', async () => {
  const app = await renderAccount([WITH_REMINDER]);
  act(() => app.adapters.reminders.openReminder('plot-a'));
  await waitForIdle();
  expect(screen.getByRole('heading', { name: 'Plot A' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the simulation', async () => {
  const app = await renderAccount([WITH_REMINDER]);
  jest.spyOn(app.adapters.reminders, 'addOpenListener').mockImplementationOnce((listener) => {
    listener('plot-a');
    return () => undefined;
  });
  await app.restart();
  expect(screen.getByRole('heading', { name: 'Plot A' })).toBeOnTheScreen();
});

describe('it ends', () => {
  const SUBSCRIPTION = {
    source: 'apple',
    subscription: { store: 'apple', scope: 'all' },
    expiresAt: '2026-08-26T03:01:00Z',
  };

  test.each([
    ['when switched off', () => switchReminder(false)],
    ['on deletion', () => deleteFromHome()],
    ['on sign-out', signOut],
    ['on expiry', (app) => app.advanceTime(120_000)],
  ])('%s', async (_title, endReminder) => {
    const app = await renderAccount([WITH_REMINDER], {
      arrange: ({ api }) => api.setEntitlement(EMAIL, SUBSCRIPTION),
    });
    expect(getScheduled(app)).toHaveLength(1);
    await endReminder(app);
    expect(getScheduled(app)).toEqual([]);
  });
});

test('delivered reminders are removed on sign-out', async () => {
  const app = await renderAccount([WITH_REMINDER]);
  const dismissDelivered = jest.spyOn(app.adapters.reminders, 'dismissDelivered');
  await signOut(app);
  expect(dismissDelivered).toHaveBeenCalledTimes(1);
});
