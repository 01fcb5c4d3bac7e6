import { format } from 'date-fns/format';

import { getDateParts, type IsoDate } from './calendar';

/**
 * Returns noon of the ISO `date` in the device's time zone. Native pickers and date-fns read local
 * calendar fields, and noon keeps the day unchanged across daylight-saving transitions.
 */
export function toLocalNoon(date: IsoDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

/** Returns the ISO date of `localTime` in the device's time zone. */
export function toLocalIsoDate(localTime: Date): IsoDate {
  return format(localTime, 'yyyy-MM-dd');
}
