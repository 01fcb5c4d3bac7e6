import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTranslation } from '@/hooks/useTranslation';

export type ResultView = 'graph' | 'table';

interface ResultViewToggleProps {
  value: ResultView;
  onChange: (value: ResultView) => void;
}

export function ResultViewToggle({ value, onChange }: ResultViewToggleProps): ReactElement {
  const { translate } = useTranslation();
  return (
    <SegmentedControl<ResultView>
      accessibilityLabel={translate('charts.viewToggle')}
      options={[
        { value: 'graph', label: translate('common.graph'), icon: ChartLine },
        { value: 'table', label: translate('common.table'), icon: Table },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
