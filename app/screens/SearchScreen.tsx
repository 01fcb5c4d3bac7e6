import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { SearchSkeleton } from '@/components/search/SearchSkeleton';
import { StationPrompt } from '@/components/search/StationPrompt';
import { WeatherSearchView } from '@/components/search/WeatherSearchView';
import { LoadStateView } from '@/components/ui/LoadStateView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentStation } from '@/hooks/useStation';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useTranslation } from '@/hooks/useTranslation';

export function SearchScreen(): ReactElement {
  const { translate } = useTranslation();
  const catalogState = useStationCatalog();
  const station = useCurrentStation();
  return (
    <Screen title={translate('search.title')} variant={station ? 'list' : 'scroll'}>
      {station ? (
        <WeatherSearchView station={station} />
      ) : (
        <LoadStateView state={catalogState} skeleton={<SearchSkeleton />}>
          {() => <StationPrompt icon={MapPin} title={translate('search.noStation')} />}
        </LoadStateView>
      )}
    </Screen>
  );
}
