// Imported per weight: each package's index would bundle every weight.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.display]: BricolageGrotesque_700Bold,
  [FONT_FAMILIES.regular]: Geist_400Regular,
  [FONT_FAMILIES.strong]: Geist_600SemiBold,
  [FONT_FAMILIES.japaneseRegular]: NotoSansJP_400Regular,
  [FONT_FAMILIES.japaneseStrong]: NotoSansJP_700Bold,
};
