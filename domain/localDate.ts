import { format } from 'date-fns/format';

/**
 * Returns noon of the ISO `date` in the device's time zone. Native pickers and date-fns read local
 * calendar fields, and noon keeps the day unchanged across daylight-saving transitions.
 */
export function toLocalNoon(date: string): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

/** Returns the ISO date of `localTime` in the device's time zone. */
export function toLocalIsoDate(localTime: Date): string {
  return format(localTime, 'yyyy-MM-dd');
}
