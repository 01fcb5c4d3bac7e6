import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

export function FormHeadline({ title, message }: { title: string; message?: string }) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {message !== undefined && <AppText color="muted">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.tight,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
  },
});
