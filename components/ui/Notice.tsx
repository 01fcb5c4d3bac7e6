import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Paragraph } from './Paragraph';
import { Button, type ButtonProps } from './Button';
import { LeadingIcon } from './LeadingIcon';

const TONES = {
  info: { icon: Info, color: 'muted' },
  success: { icon: CircleCheck, color: 'accentText' },
  warning: { icon: CircleAlert, color: 'sunshineText' },
  error: { icon: CircleAlert, color: 'danger' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: ButtonProps;
}

/** A persistent message in a filled box, with an optional action. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: NoticeProps) {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View style={styles.box}>
      <LeadingIcon textVariant="secondary" icon={icon} size={20} color={TONES[tone].color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="secondaryStrong">{title}</AppText>}
        <Paragraph
          role={isError ? 'alert' : undefined}
          variant="secondary"
          color={isError ? 'danger' : 'text'}
        >
          {message}
        </Paragraph>
        {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.raised,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.small },
}));
