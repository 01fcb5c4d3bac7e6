import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PasswordField } from '@/components/ui/PasswordField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { FONT_FAMILIES } from '@/constants/typography';
import { useToast } from '@/hooks/useToast';

beforeEach(() => jest.useFakeTimers());

test.each(['isDisabled', 'isBusy'])('a button with %s ignores presses', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Run" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Run' }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a field's error is announced to the screen reader", () => {
  render(<TextField label="Base" value="-2" error="Too low" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too low');
});

test('an e-mail field shows its value in the Latin font', () => {
  render(<TextField label="E-mail" inputMode="email" value="grower@example.com" />);

  expect(screen.getByLabelText('E-mail')).toHaveStyle({ fontFamily: FONT_FAMILIES.strong });
});

test('a password is hidden until its toggle is pressed', () => {
  render(<PasswordField label="Password" value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  [-0.2, 0],
  [0.999, 99],
  [1.4, 100],
])('a progress of %d is reported as %d%%', (fraction, expectedPercent) => {
  render(<ProgressBar fraction={fraction} accessibilityLabel="Progress" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('Android Back closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Rename" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('choosing an option reports its value and closes the sheet', () => {
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  const options = [1, 2].map((value) => ({ value, label: `Option ${value}` }));
  render(
    <OptionSheet
      isVisible
      title="Pick"
      options={options}
      value={1}
      onChange={onChange}
      onClose={onClose}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Option 2' }));

  expect(onChange).toHaveBeenCalledWith(2);
  expect(onClose).toHaveBeenCalled();
});

test('a toast disappears by itself', () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }
  render(<SaveButton />, { wrapper: ToastProvider });

  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Saved')).toBeNull();
});
