import { type ReactElement, useMemo } from 'react';

import { DailyChart } from '@/components/charts/DailyChart';
import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import { usePresentation } from '@/components/charts/usePresentation';
import { AppText } from '@/components/ui/AppText';
import type { SimulationResult } from '@/domain/simulation';
import { type DailyElement, getElementDays } from '@/domain/simulationElements';
import { useTranslation } from '@/hooks/useTranslation';

import { ChartCard } from './ChartCard';
import { createDailyWeatherContent } from './dailyWeatherContent';

interface ElementCardProps {
  result: SimulationResult;
  element: DailyElement;
}

interface DailyWeatherCardsProps {
  result: SimulationResult;
  hasSunshine: boolean;
}

const PLOT_HEIGHT = 96;

function ElementCard({ result, element }: ElementCardProps): ReactElement {
  const presentation = usePresentation();
  const { translate, formatNumber } = presentation;
  const days = useMemo(() => getElementDays(result, element), [result, element]);
  const content = useMemo(
    () => createDailyWeatherContent(element, days, presentation),
    [element, days, presentation],
  );

  const unit = translate(ELEMENT_STYLES[element].unitKey);
  const hasEstimate = days.sources.includes('normal') || days.sources.includes('filled');
  let caption = unit;
  if (hasEstimate) {
    caption =
      days.observedAggregate === null
        ? translate('charts.daily.normalsOnly', { unit })
        : translate('charts.daily.observedPart', {
            unit,
            value: formatNumber(days.observedAggregate),
          });
  }

  return (
    <ChartCard
      title={translate(`charts.elements.${element}`)}
      figure={formatNumber(days.aggregate)}
      caption={caption}
      testID={`${element}-card`}
    >
      {days.aggregate !== null && (
        <DailyChart
          content={content}
          plotHeight={PLOT_HEIGHT}
          readoutSize="small"
          testID={`${element}-chart`}
        />
      )}
      {days.missingDayCount > 0 && (
        <AppText variant="caption" color="muted">
          {translate('charts.daily.missingDays', { count: days.missingDayCount })}
        </AppText>
      )}
    </ChartCard>
  );
}

export function DailyWeatherCards({ result, hasSunshine }: DailyWeatherCardsProps): ReactElement {
  const { translate } = useTranslation();
  return (
    <>
      <ElementCard result={result} element="meanC" />
      <ElementCard result={result} element="precipMm" />
      {hasSunshine ? (
        <ElementCard result={result} element="sunshineH" />
      ) : (
        <ChartCard title={translate('charts.elements.sunshineH')} testID="sunshineH-card">
          <AppText variant="secondary" color="muted">
            {translate('charts.notObserved')}
          </AppText>
        </ChartCard>
      )}
    </>
  );
}
