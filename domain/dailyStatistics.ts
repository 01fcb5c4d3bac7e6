import { sumExactly } from './numbers';
import type { DailyColumn } from './weather';

/** Every figure skips missing days, and is null when all days are missing. */
export interface DailyStatistics {
  valueCount: number;
  total: number | null;
  mean: number | null;
  minimum: number | null;
  maximum: number | null;
}

export function getDailyStatistics(column: DailyColumn): DailyStatistics {
  const values = column.filter((value) => value !== null);
  if (values.length === 0)
    return { valueCount: 0, total: null, mean: null, minimum: null, maximum: null };
  const total = sumExactly(values);
  return {
    valueCount: values.length,
    total,
    mean: total / values.length,
    minimum: Math.min(...values),
    maximum: Math.max(...values),
  };
}
