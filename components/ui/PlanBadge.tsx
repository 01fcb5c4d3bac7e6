import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useTranslation } from '@/hooks/useTranslation';

import { Badge } from './Badge';
import { Touchable } from './Touchable';

export function PlanBadge({ onPress }: { onPress?: () => void }) {
  const { translate } = useTranslation();
  const { isPaid } = useAccess();
  const plan = translate(isPaid ? 'common.topBar.paid' : 'common.topBar.trial');
  const badge = <Badge label={plan} tone={isPaid ? 'inverse' : 'neutral'} />;
  if (!onPress) return badge;
  return (
    <Touchable
      aria-label={translate('common.topBar.planLabel', { plan })}
      onPress={onPress}
      style={styles.target}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
