import type { Adapters } from '../adapters';
import { deviceLocation } from './deviceLocation';

/** The adapters that a phone and a browser both provide. */
export const platformAdapters = {
  fetch: (input, init) => fetch(input, init),
  createWebSocket: (url) => new WebSocket(url),
  clock: { now: () => Date.now() },
  location: deviceLocation,
} satisfies Partial<Adapters>;
