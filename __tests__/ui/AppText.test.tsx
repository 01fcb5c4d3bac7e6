import { render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES } from '@/constants/typography';
import { LocaleProvider } from '@/contexts/LocaleContext';

test('Japanese user text gets the Japanese font in the English UI', () => {
  render(
    <LocaleProvider language="en">
      <AppText variant="bodyStrong">東の田 A</AppText>
    </LocaleProvider>,
  );

  expect(screen.getByText('東の田 A')).toHaveStyle({ fontFamily: FONT_FAMILIES.japaneseStrong });
});

test('Latin text gets the Latin font in the Japanese UI', () => {
  render(<AppText>Plot A</AppText>);

  expect(screen.getByText('Plot A')).toHaveStyle({ fontFamily: FONT_FAMILIES.regular });
});

test('a figure keeps its digits in the display font and its kanji in the Japanese font', () => {
  render(<AppText variant="hero">9月12日</AppText>);

  expect(screen.getByText('9月12日')).toHaveStyle({ fontFamily: FONT_FAMILIES.display });
  expect(screen.getByText('月')).toHaveStyle({ fontFamily: FONT_FAMILIES.japaneseStrong });
});
