import { useRef, useState } from 'react';

import type { PositionResult } from '@/services/adapters';

import { useAdapters } from './useAdapters';

export type PositionState = { status: 'idle' } | { status: 'locating' } | PositionResult;

interface PositionRequest {
  position: PositionState;
  requestPosition: () => void;
  clearPosition: () => void;
}

/** Reads the device's position on request only. It stays in memory and is never sent or stored. */
export function usePosition(): PositionRequest {
  const { location } = useAdapters();
  const [position, setPosition] = useState<PositionState>({ status: 'idle' });
  const latestRequestId = useRef(0);

  function requestPosition() {
    const requestId = ++latestRequestId.current;
    setPosition({ status: 'locating' });
    void location
      .getPosition()
      .catch((): PositionResult => ({ status: 'unavailable' }))
      .then((result) => {
        if (requestId === latestRequestId.current) setPosition(result);
      });
  }

  function clearPosition() {
    latestRequestId.current += 1;
    setPosition({ status: 'idle' });
  }

  return { position, requestPosition, clearPosition };
}
