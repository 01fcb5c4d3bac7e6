import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

/** In the content, not the top bar, where a name of 40 characters would be cut off. */
export function SimulationName({ name }: { name: string }) {
  return (
    <AppText role="heading" variant="title" style={styles.name}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { paddingHorizontal: SPACING.tight } });
