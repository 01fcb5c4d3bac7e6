import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store/createAppStore';
import { startSession } from '@/store/sessionThunks';

import { waitForIdle } from './waitForIdle';

/** Launches a store on `device`, runs a hook on it, and waits for the hook's requests. */
export async function renderDataHook({ api, adapters }, useData, { email } = {}) {
  const store = await createAppStore(adapters);
  if (email) await store.dispatch(startSession(api.createSession(email)));
  const view = renderHook(useData, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitForIdle();
  return { ...view, store };
}
