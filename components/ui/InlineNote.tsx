import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Paragraph } from './Paragraph';
import { LeadingIcon } from './LeadingIcon';

interface InlineNoteProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  role?: 'alert';
}

/** A line of small text after an icon, without a background. */
export function InlineNote({ icon, message, color = 'muted', role }: InlineNoteProps) {
  return (
    <View accessible role={role} style={styles.row}>
      <LeadingIcon textVariant="secondary" icon={icon} size={16} color={color} />
      <Paragraph variant="secondary" color={color} style={styles.message}>
        {message}
      </Paragraph>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: 2,
  },
  message: { flex: 1 },
});
