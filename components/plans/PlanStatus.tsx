import Lock from 'lucide-react-native/icons/lock';

import { Notice } from '@/components/ui/Notice';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';
import type { Station } from '@/services/api/generated';

import { CurrentPlanCard } from './CurrentPlanCard';
import { PlansIntro } from './PlansIntro';

/** Where the user stands: the active plan or what one brings, and why a station is locked. */
export function PlanStatus({ lockedStation }: { lockedStation: Station | null }) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const { formatPlanDate } = usePlanTexts();
  const { entitlement, isPaid } = useAccess();

  return (
    <>
      {entitlement && isPaid ? (
        <CurrentPlanCard entitlement={entitlement} caption={translate('plans.current.caption')} />
      ) : (
        <PlansIntro />
      )}
      {entitlement && entitlement.status !== 'active' ? (
        <Notice
          tone="warning"
          message={translate(`plans.current.${entitlement.status}`, {
            plan: translate(`plans.names.${entitlement.scope}`),
            date: formatPlanDate(entitlement.expiresAt),
          })}
        />
      ) : (
        lockedStation && (
          <Notice
            icon={Lock}
            message={translate(isPaid ? 'plans.uncoveredStation' : 'plans.lockedStation', {
              station: formatName(lockedStation),
            })}
          />
        )
      )}
    </>
  );
}
