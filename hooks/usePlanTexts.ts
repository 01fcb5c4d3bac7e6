import { getJapanDate } from '@/domain/calendar';
import { getErrorKey } from '@/locales/errorKey';
import { plans } from '@/locales/ja/plans';

import { useAdapters } from './useAdapters';
import { useFormatters } from './useFormatters';
import { usePrefectures } from './usePrefectures';
import { useTranslation } from './useTranslation';

interface PlanTexts {
  /** The name of this phone's store. */
  storeName: string;
  /** The date in Japan of an ISO timestamp. */
  formatPlanDate: (timestamp: string) => string;
  /** Empty until the station list has been loaded. */
  getPrefectureName: (code: number) => string;
  getErrorMessage: (code: string) => string;
}

function isPlanErrorCode(code: string): code is keyof typeof plans.errors {
  return Object.keys(plans.errors).includes(code);
}

export function usePlanTexts(): PlanTexts {
  const { translate } = useTranslation();
  const { formatLongDate, formatName } = useFormatters();
  const { billing } = useAdapters();
  const prefectures = usePrefectures();
  const storeName = translate(`plans.stores.${billing.store}`);

  return {
    storeName,
    formatPlanDate: (timestamp) => formatLongDate(getJapanDate(Date.parse(timestamp))),
    getPrefectureName(code) {
      const prefecture = prefectures.find((candidate) => candidate.code === code);
      return prefecture ? formatName(prefecture) : '';
    },
    getErrorMessage: (code) =>
      translate(isPlanErrorCode(code) ? `plans.errors.${code}` : getErrorKey(code), {
        store: storeName,
      }),
  };
}
