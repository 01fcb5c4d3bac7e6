import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Icon } from '@/components/ui/Icon';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import type { SavedSimulation } from '@/domain/savedSimulation';
import { useSimulatorNavigation } from '@/hooks/useSimulatorNavigation';
import { useTranslation } from '@/hooks/useTranslation';

import { formatReminderTiming } from './reminderTiming';

export type DetailSheetName = 'reminder' | 'rename' | 'delete';

interface ActionProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

function Action({ icon, label, accessibilityLabel = label, color = 'text', onPress }: ActionProps) {
  return (
    <Card onPress={onPress} accessibilityLabel={accessibilityLabel} style={styles.action}>
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </Card>
  );
}

interface ActionRowProps {
  simulation: SavedSimulation;
  onOpenSheet: (sheetName: DetailSheetName) => void;
}

export function ActionRow({ simulation, onOpenSheet }: ActionRowProps) {
  const { translate } = useTranslation();
  const { duplicateSimulation } = useSimulatorNavigation();
  const label = translate('saved.detail.remind');
  const { reminderDaysBefore } = simulation;
  const reminderProps: Omit<ActionProps, 'onPress'> =
    reminderDaysBefore === null
      ? { icon: Bell, label }
      : {
          icon: BellRing,
          label,
          color: 'accentText',
          accessibilityLabel: translate('common.labelledValue', {
            label,
            value: formatReminderTiming(reminderDaysBefore, translate),
          }),
        };

  return (
    <EqualColumns minColumnWidth={64} gap={6}>
      <Action {...reminderProps} onPress={() => onOpenSheet('reminder')} />
      <Action
        icon={Pencil}
        label={translate('saved.detail.rename')}
        onPress={() => onOpenSheet('rename')}
      />
      <Action
        icon={Copy}
        label={translate('saved.detail.duplicate')}
        onPress={() => duplicateSimulation(simulation)}
      />
      <Action
        icon={Trash}
        label={translate('saved.detail.delete')}
        color="danger"
        onPress={() => onOpenSheet('delete')}
      />
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.small,
    paddingHorizontal: 2,
    borderRadius: RADII.field,
  },
});
