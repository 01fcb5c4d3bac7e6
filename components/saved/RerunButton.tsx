import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useOpenPlansWhenLocked } from '@/hooks/useOpenPlansWhenLocked';
import type { SimulationReportState } from '@/hooks/useSimulationReport';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';

interface RerunButtonProps {
  report: SimulationReportState;
  stationId: string;
}

/** Reports its outcome, because a re-run often leaves every figure as it was. */
export function RerunButton({ report, stationId }: RerunButtonProps) {
  const { translate } = useTranslation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const [rerunCount, setRerunCount] = useState(0);
  const isOutcomePending = useRef(false);
  const { state, fallbackRun, refresh } = report;
  const isCurrent = state.status === 'ready' && state.stale === null && fallbackRun === null;

  useOpenPlansWhenLocked(state, stationId, rerunCount || null);

  useEffect(() => {
    if (isRunning || state.isFetching || !isOutcomePending.current) return;
    isOutcomePending.current = false;
    showToast(translate(isCurrent ? 'saved.detail.rerunDone' : 'saved.detail.rerunFailed'));
  }, [isCurrent, isRunning, showToast, state.isFetching, translate]);

  async function rerunSimulation() {
    setIsRunning(true);
    setRerunCount(rerunCount + 1);
    await refresh();
    isOutcomePending.current = true;
    setIsRunning(false);
  }

  return (
    <Button
      label={translate('saved.detail.rerun')}
      icon={RotateCw}
      isBusy={isRunning}
      onPress={() => void rerunSimulation()}
    />
  );
}
