import { useCallback } from 'react';

import { type CsvRow, formatCsv } from '@/domain/csv';
import type { UsageEventProps } from '@/services/api/generated';

import { useAdapters } from './useAdapters';
import { useToast } from './useToast';
import { useTrackEvent } from './useTrackEvent';
import { useTranslation } from './useTranslation';

export interface CsvDocument {
  fileName: string;
  rows: readonly CsvRow[];
}

type ExportCsv = (document: CsvDocument, source: UsageEventProps['source']) => Promise<void>;

/** Returns a function that opens the share sheet with a CSV file. It reports a failure itself and never rejects. */
export function useCsvExport(): ExportCsv {
  const { fileSharing } = useAdapters();
  const { translate } = useTranslation();
  const showToast = useToast();
  const trackEvent = useTrackEvent();
  return useCallback(
    async ({ fileName, rows }, source) => {
      try {
        await fileSharing.shareCsv({ fileName, content: formatCsv(rows) });
        trackEvent('csv_exported', { source });
      } catch {
        showToast(translate('errors.exportFailed'));
      }
    },
    [fileSharing, showToast, trackEvent, translate],
  );
}
