import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ReadOnlyReason } from '@/domain/savedSimulation';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';

import { LastResult } from './LastResult';
import { SimulationName } from './SimulationName';

export function ReadOnlyDetail({ entry, reason }: { entry: SavedEntry; reason: ReadOnlyReason }) {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const { name, stationId } = entry.simulation;
  return (
    <Screen
      title={translate('saved.detail.title')}
      stationId={stationId}
      footer={
        <Button
          label={translate('common.viewPlans')}
          onPress={() => navigation.navigate('Plans', { stationId })}
        />
      }
    >
      <SimulationName name={name} />
      <LastResult entry={entry} />
      <Notice
        icon={Lock}
        title={translate('saved.readOnly.title')}
        message={translate(`saved.readOnly.${reason}`)}
      />
    </Screen>
  );
}
