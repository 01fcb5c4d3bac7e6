import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="bodyStrong"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.tight, paddingTop: SPACING.tight },
});
