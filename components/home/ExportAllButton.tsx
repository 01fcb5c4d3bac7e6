import Share from 'lucide-react-native/icons/share';
import { useStore } from 'react-redux';

import { IconButton } from '@/components/ui/IconButton';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { selectSortedEntries } from '@/store/savedSimulations/selectors';
import { selectCatalog } from '@/store/stationSelectors';
import type { RootState } from '@/store/types';

import { createSavedListRows } from './savedListCsv';

export function ExportAllButton() {
  const { translate } = useTranslation();
  const { formatStation } = useFormatters();
  const store = useStore<RootState>();
  const exportCsv = useCsvExport();

  function exportAll() {
    const state = store.getState();
    const catalog = selectCatalog(state);
    const rows = createSavedListRows(selectSortedEntries(state), translate, (stationId) => {
      const station = catalog?.stationById.get(stationId);
      return station
        ? formatStation(station, catalog?.regionById.get(station.regionId))
        : stationId;
    });
    void exportCsv(
      { fileName: `minoribi-simulations-${state.device.today}.csv`, rows },
      'savedList',
    );
  }

  return (
    <IconButton
      variant="plain"
      icon={Share}
      accessibilityLabel={translate('home.exportAll')}
      onPress={exportAll}
    />
  );
}
