import * as valibot from 'valibot';

import { getBackoffDelay } from '@/utils/backoff';

import type { Adapters } from './adapters';

const UPDATE_TYPES = ['observations', 'entitlement', 'simulations'] as const;
const INVALID_TOKEN_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;

export type UpdateType = (typeof UPDATE_TYPES)[number];

const messageSchema = valibot.pipe(
  valibot.string(),
  valibot.parseJson(),
  valibot.object({ type: valibot.picklist(['ready', ...UPDATE_TYPES]) }),
);

/** Exponential, with jitter so that a server restart does not bring all phones back at once. */
function getRetryDelay(failureCount: number): number {
  const maximumDelay = getBackoffDelay(failureCount, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  return maximumDelay * (0.5 + Math.random() / 2);
}

/** Keeps a connection to /updates open until the returned function is called. */
export function subscribeToUpdates(
  { apiBaseUrl, createWebSocket }: Pick<Adapters, 'apiBaseUrl' | 'createWebSocket'>,
  token: string | null,
  onUpdate: (type: UpdateType) => void,
): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(data: unknown): void {
    const { success, output } = valibot.safeParse(messageSchema, data);
    if (!success) return;
    if (output.type === 'ready') handleReady();
    else onUpdate(output.type);
  }

  function handleReady(): void {
    // The server does not replay what it announced while the connection was down.
    if (failureCount > 0) UPDATE_TYPES.forEach((type) => onUpdate(type));
    failureCount = 0;
  }

  function handleClose(code: number | undefined): void {
    // Fetching the entitlement then answers 401, which ends the session as any other 401 does.
    if (code === INVALID_TOKEN_CLOSE_CODE) onUpdate('entitlement');
    failureCount += 1;
    retryTimer = setTimeout(openSocket, getRetryDelay(failureCount));
  }

  function openSocket(): void {
    socket = createWebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/updates`);
    // A token in the URL would end up in the logs of proxies.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => handleMessage(event.data);
    socket.onclose = (event) => handleClose(event.code);
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
