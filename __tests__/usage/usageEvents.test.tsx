import { act } from '@testing-library/react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';
import { UPLOAD_INTERVAL_MS } from '@/hooks/useUsageEventUpload';
import { endSession } from '@/store/sessionThunks';
import { MAX_QUEUE_LENGTH } from '@/store/usageEventsSlice';
import { MAX_BATCH_SIZE, trackEvent } from '@/store/usageEventThunks';

import { pressControl, renderApp } from '../support/renderApp';

const ROUTE = 'POST /events';

function trackEvents(app, eventCount = 1, name = 'station_selected') {
  act(() => {
    for (let index = 0; index < eventCount; index += 1) app.store.dispatch(trackEvent(name));
  });
}

function listBatches(app) {
  return app.api.getRequests(ROUTE).map(({ body }) => body.events);
}

test('sends the event of a user action once', async () => {
  const app = await renderApp({ start: 'welcome' });
  await pressControl('Try without an account');

  await app.advanceTime(3 * UPLOAD_INTERVAL_MS);

  expect(listBatches(app)).toEqual([
    [
      {
        id: expect.any(String),
        name: 'trial_started',
        at: expect.stringMatching(/^2026-08-26T/),
        props: {},
      },
    ],
  ]);
});

test('sends the queue at once when the app goes to the background', async () => {
  const app = await renderApp();
  trackEvents(app);

  await app.setAppState('background');

  expect(listBatches(app)).toHaveLength(1);
});

test('keeps events made offline across a restart', async () => {
  const app = await renderApp();
  await app.setOffline(true);
  trackEvents(app, 2);
  await app.advanceTime(UPLOAD_INTERVAL_MS);

  await app.restart();
  await app.setOffline(false);
  await app.advanceTime(UPLOAD_INTERVAL_MS);

  expect(listBatches(app).flat()).toHaveLength(2);
});

test('splits a long queue into batches', async () => {
  const app = await renderApp();
  trackEvents(app, MAX_BATCH_SIZE + 1);

  await app.advanceTime(UPLOAD_INTERVAL_MS);

  expect(listBatches(app).map((batch) => batch.length)).toEqual([MAX_BATCH_SIZE, 1]);
});

test('repeats a failed batch with the same ids', async () => {
  const app = await renderApp();
  app.api.failRoute(ROUTE, { status: 503 });
  trackEvents(app);

  await app.advanceTime(UPLOAD_INTERVAL_MS);
  await app.advanceTime(UPLOAD_INTERVAL_MS);

  const [firstBatch] = listBatches(app);
  expect(listBatches(app)).toEqual([firstBatch, firstBatch]);
});

test('drops a batch that the server finds invalid', async () => {
  const app = await renderApp();
  app.api.failRoute(ROUTE, { status: 422, code: 'validation_failed' });
  trackEvents(app);

  await app.advanceTime(3 * UPLOAD_INTERVAL_MS);

  expect(listBatches(app)).toHaveLength(1);
});

test('drops the oldest event when the queue is full', async () => {
  const app = await renderApp();
  trackEvents(app, 1, 'trial_started');

  trackEvents(app, MAX_QUEUE_LENGTH);

  const names = app.store.getState().usageEvents.queue.map(({ name }) => name);
  expect(names).toEqual(Array(MAX_QUEUE_LENGTH).fill('station_selected'));
});

test('does not send the events of a session that has ended', async () => {
  const app = await renderApp({ email: TEST_EMAILS.all });
  trackEvents(app);

  await act(() => app.store.dispatch(endSession('accountDeleted')));
  await app.advanceTime(UPLOAD_INTERVAL_MS);

  expect(listBatches(app)).toEqual([]);
});
