import CalendarSync from 'lucide-react-native/icons/calendar-sync';

import { Notice } from '@/components/ui/Notice';
import type { StoredResult } from '@/domain/savedSimulation';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { getResultMovement } from '@/domain/savedSimulationSnapshot';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface MovementNoticeProps {
  entry: SavedEntry;
  previousResult: StoredResult;
}

/** Says how the result has changed since the user last saw it. Renders nothing for no change. */
export function MovementNotice({
  entry: { simulation, snapshot },
  previousResult,
}: MovementNoticeProps) {
  const { translate } = useTranslation();
  const { formatMonthDay, formatNumber, formatSignedNumber } = useFormatters();
  const movement = getResultMovement(simulation.pattern, previousResult, snapshot);
  if (!movement) return null;

  switch (movement.type) {
    case 'date':
      return (
        <Notice
          icon={CalendarSync}
          title={translate(
            movement.dayCount < 0 ? 'saved.movement.earlier' : 'saved.movement.later',
            {
              count: Math.abs(movement.dayCount),
            },
          )}
          message={translate('saved.movement.previousDate', {
            date: formatMonthDay(movement.previousDate),
          })}
        />
      );
    case 'total':
      return (
        <Notice
          icon={CalendarSync}
          title={translate('saved.movement.total', {
            difference: formatSignedNumber(movement.difference),
          })}
          message={translate('saved.movement.previousTotal', {
            total: formatNumber(previousResult.resultTotal),
          })}
        />
      );
    default:
      return <Notice icon={CalendarSync} message={translate(`saved.movement.${movement.type}`)} />;
  }
}
