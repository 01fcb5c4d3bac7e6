import { act } from '@testing-library/react-native';

import { flushPendingWork } from './testDevice';

/** Effects run when an `act` ends, and the requests that they start can lead to further effects. */
const RENDER_PASS_COUNT = 4;

export async function waitForIdle() {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) await act(flushPendingWork);
}
