import { useMemo } from 'react';

import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import { type Presentation, usePresentation } from '@/components/charts/usePresentation';
import type { DailyTable, TableColumn } from '@/components/table/dailyTable';
import type { ColorName } from '@/constants/theme';
import type { IsoDate } from '@/domain/calendar';
import type { DaySource, SimulationInput, SimulationResult } from '@/domain/simulation';
import { getElementDays } from '@/domain/simulationElements';

import { getDisplayedResult } from './simulationDays';

const SOURCE_COLORS: Record<DaySource, ColorName> = {
  observed: 'text',
  filled: 'warmText',
  normal: 'muted',
};

function createSimulationTable(
  input: SimulationInput,
  result: SimulationResult,
  hasSunshine: boolean,
  secondResult: SimulationResult | null,
  presentation: Presentation,
): DailyTable {
  const { translate, formatNumber, formatShortDate, formatWeekday, joinDetails } = presentation;
  const displayedResult = getDisplayedResult(result, secondResult);
  const amountElements = hasSunshine
    ? (['precipMm', 'sunshineH'] as const)
    : (['precipMm'] as const);

  function getHighlight(date: IsoDate): string | undefined {
    if (input.pattern === 1 || result.status === 'notReached') return undefined;
    if (date === result.resultEnd) return translate('charts.simulationTable.target');
    if (date === secondResult?.resultEnd) return translate('charts.simulationTable.secondTarget');
    return input.pattern === 3 && date === result.resultStart
      ? translate('charts.simulationTable.start')
      : undefined;
  }

  const columns: TableColumn[] = [
    {
      title: translate('charts.simulationTable.temperature'),
      unit: translate('common.units.celsius'),
      weight: 35,
      isSecondary: true,
    },
    {
      title: translate('charts.simulationTable.runningTotal'),
      unit: translate('common.units.degreeDays'),
      weight: 64,
    },
    ...amountElements.map((element) => ({
      title: translate(`charts.shortElements.${element}`),
      unit: translate(ELEMENT_STYLES[element].unitKey),
      weight: 54,
      isSecondary: true,
    })),
  ];
  return {
    labelTitle: translate('charts.date'),
    labelWeight: 87,
    columns,
    rowCount: displayedResult.dailyValues.length,
    getRow(rowIndex) {
      const day = displayedResult.dailyValues[rowIndex];
      if (!day) throw new RangeError(`rowIndex ${rowIndex} is outside the simulation's days`);
      return {
        label: formatShortDate(day.date),
        detail: {
          text: joinDetails([formatWeekday(day.date), translate(`charts.sources.${day.source}`)]),
          color: SOURCE_COLORS[day.source],
        },
        cells: [day.meanC, day.runningTotal, ...amountElements.map((element) => day[element])].map(
          (value) => formatNumber(value),
        ),
        highlight: getHighlight(day.date),
      };
    },
    summaryRow: {
      label: translate('charts.simulationTable.summary'),
      detail: { text: translate('charts.simulationTable.summaryDetail'), color: 'muted' },
      cells: [
        getElementDays(displayedResult, 'meanC').aggregate,
        displayedResult.resultTotal,
        ...amountElements.map((element) => getElementDays(displayedResult, element).aggregate),
      ].map((value) => formatNumber(value)),
    },
  };
}

export function useSimulationTable(
  input: SimulationInput,
  result: SimulationResult,
  hasSunshine: boolean,
  secondResult: SimulationResult | null = null,
): DailyTable {
  const presentation = usePresentation();
  return useMemo(
    () => createSimulationTable(input, result, hasSunshine, secondResult, presentation),
    [input, result, hasSunshine, secondResult, presentation],
  );
}
