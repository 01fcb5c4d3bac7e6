import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

import { Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.4;

interface LeadingIconProps extends Required<IconProps> {
  /** The variant of the text that follows. */
  textVariant: TextVariant;
}

/** An icon centred on the first line of the text beside it, at every font scale. */
export function LeadingIcon({ textVariant, size, ...iconProps }: LeadingIconProps) {
  const { fontScale } = useWindowDimensions();
  const { lineHeight, maxFontScale } = TEXT_VARIANTS[textVariant];
  return (
    <View style={[styles.line, { height: lineHeight * Math.min(fontScale, maxFontScale) }]}>
      <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
