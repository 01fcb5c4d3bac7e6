import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun-dim';
import { type ReactElement, useMemo, useState } from 'react';

import { usePresentation } from '@/components/charts/usePresentation';
import { DailyTableList } from '@/components/table/DailyTableList';
import { type ResultView, ResultViewToggle } from '@/components/table/ResultViewToggle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadStateView } from '@/components/ui/LoadStateView';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useWeatherSearch } from '@/hooks/useWeatherSearch';
import type { Station } from '@/services/api/generated';

import { SearchChartCard } from './SearchChartCard';
import { createSearchCsv } from './searchCsv';
import { SearchForm } from './SearchForm';
import { SearchSkeleton } from './SearchSkeleton';
import { createSearchTable } from './searchTable';
import { StationPrompt } from './StationPrompt';

export function WeatherSearchView({ station }: { station: Station }): ReactElement {
  const presentation = usePresentation();
  const { translate, formatName } = presentation;
  const exportCsv = useCsvExport();
  const [view, setView] = useState<ResultView>('graph');
  const { bounds, draftRange, isObserved, loadState, lastYearState, result, submit, refresh } =
    useWeatherSearch(station);
  const table = useMemo(
    () => (result && view === 'table' ? createSearchTable(result, presentation) : null),
    [result, view, presentation],
  );

  const header = (
    <>
      <SearchForm range={draftRange} bounds={bounds} onSubmit={submit} />
      {!isObserved && (
        <StationPrompt
          icon={Sun}
          title={translate('charts.notObserved')}
          message={translate('search.notObservedMessage')}
        />
      )}
      {isObserved && !loadState && (
        <EmptyState
          icon={CalendarSearch}
          title={translate('search.promptTitle')}
          message={translate('search.promptMessage')}
        />
      )}
      {loadState && (
        <LoadStateView
          state={loadState}
          skeleton={<SearchSkeleton />}
          offlineMessage={translate('search.offlineMessage')}
        />
      )}
      {result && <ResultViewToggle value={view} onChange={setView} />}
      {result && view === 'graph' && (
        <SearchChartCard result={result} lastYearState={lastYearState} />
      )}
    </>
  );
  const footer = result && (
    <Button
      variant="secondary"
      icon={Share}
      label={translate('common.exportCsv')}
      onPress={() =>
        void exportCsv(
          createSearchCsv(result, { id: station.id, name: formatName(station) }, translate),
          'search',
        )
      }
    />
  );
  return <DailyTableList table={table} header={header} footer={footer} onRefresh={refresh} />;
}
