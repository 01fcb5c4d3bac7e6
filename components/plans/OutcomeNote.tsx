import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';
import type { ClosedOutcome } from '@/store/purchaseSlice';

const SUCCESS = { icon: CircleCheck, color: 'accentText' } as const;
const NEUTRAL = { icon: Info, color: 'text' } as const;
const APPEARANCES = {
  purchased: SUCCESS,
  restored: SUCCESS,
  prefectureSaved: SUCCESS,
  cancelled: NEUTRAL,
  nothingToRestore: NEUTRAL,
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

export function OutcomeNote({ outcome }: { outcome: ClosedOutcome }) {
  const { translate } = useTranslation();
  const { getErrorMessage, storeName } = usePlanTexts();
  const message =
    outcome.status === 'failed'
      ? getErrorMessage(outcome.code)
      : translate(`plans.outcomes.${outcome.status}`, { store: storeName });
  useAnnouncement(message);

  return (
    <View style={styles.note}>
      <InlineNote role="alert" message={message} {...APPEARANCES[outcome.status]} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACING.small } });
