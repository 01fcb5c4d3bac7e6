import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, getJapanMidnight } from '@/domain/calendar';
import { deviceChanged } from '@/store/deviceSlice';
import { readDeviceSettings } from '@/store/deviceThunks';
import { checkEntitlementExpiry } from '@/store/sessionThunks';

import { useAdapters } from './useAdapters';
import { useAppDispatch, useAppSelector } from './useRedux';
import { useToday } from './useToday';

/** Bounds how long a change of the device's clock goes unnoticed. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Keeps the store's view of the connection, the app state, today and the plan's expiry current. */
export function useDeviceMonitor(): void {
  const dispatch = useAppDispatch();
  const { clock } = useAdapters();
  const today = useToday();
  const expiresAt = useAppSelector((state) => state.session.entitlement?.expiresAt);

  useEffect(() => {
    // The default reachability check polls a third party's server; only the link state is needed.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      dispatch(deviceChanged({ isOnline: isConnected !== false })),
    );
  }, [dispatch]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function checkClock(): void {
      clearTimeout(timer);
      dispatch(readDeviceSettings());
      void dispatch(checkEntitlementExpiry());
      const deadlines = [
        getJapanMidnight(addDays(today, 1)),
        expiresAt ? Date.parse(expiresAt) : 0,
      ];
      const delays = deadlines
        .map((deadline) => deadline - clock.now())
        .filter((delay) => delay > 0);
      timer = setTimeout(checkClock, Math.min(MAX_CHECK_INTERVAL_MS, ...delays));
    }

    checkClock();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkClock();
      // iOS reports `inactive` under a system dialog, such as the purchase sheet.
      dispatch(deviceChanged({ isInForeground: appState !== 'background' }));
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dispatch, expiresAt, today]);
}
