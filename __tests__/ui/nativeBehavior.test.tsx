/** Props and calls that only the native platforms act on, so the browser tests cannot see them. */
import { act, render, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, StatusBar, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DARK_THEME } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { appearanceChanged } from '@/store/settingsSlice';

import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

afterEach(() => jest.restoreAllMocks());

function renderAppWithAppearance(appearance, options = {}) {
  return renderApp({
    ...options,
    arrangeStore: (store) => store.dispatch(appearanceChanged(appearance)),
  });
}

/** React Native applies the status bar that was mounted last. */
function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
])('the %s appearance has a %s status bar', async (appearance, barStyle) => {
  await renderAppWithAppearance(appearance);

  expect(getStatusBarStyle()).toBe(barStyle);
});

test('the dark Welcome screen keeps a light status bar in the light appearance', async () => {
  await renderAppWithAppearance('light', { start: 'welcome' });

  expect(getStatusBarStyle()).toBe('light-content');
});

test('the status bar follows the appearance after Welcome', async () => {
  await renderAppWithAppearance('light', { start: 'welcome' });
  await pressControl('Try without an account');

  expect(getStatusBarStyle()).toBe('dark-content');
});

test("a chosen appearance overrides the system's in native dialogs", async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  await renderAppWithAppearance('dark');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test("returning to the system's appearance removes the override", async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  const app = await renderAppWithAppearance('dark');
  act(() => void app.store.dispatch(appearanceChanged('system')));

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test("the window behind the screens has the theme's background", async () => {
  await renderAppWithAppearance('dark');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK_THEME.colors.background);
});

test('only a swipe from the edge goes back, so that a chart can be scrubbed', async () => {
  await renderApp();

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toEqual([]);
});

test('a switch passes its name in the prop that the native view reads', () => {
  render(<SwitchRow title="Remind me" value={false} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Remind me')).toHaveProp('accessibilityLabel', 'Remind me');
});

test('only on iOS, a line is just taller than whole pixels, so that its frame rounds up', () => {
  render(<AppText variant="body">12.5</AppText>);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('12.5').props.style);
  const expectedExcess = Platform.OS === 'ios' ? 0.001 : 0;
  expect(lineHeight - TEXT_VARIANTS.body.lineHeight).toBeCloseTo(expectedExcess, 5);
});
