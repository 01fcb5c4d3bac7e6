import { act, screen } from '@testing-library/react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';
import * as navigatorModule from '@/app/RootNavigator';
import { endSession } from '@/store/sessionThunks';

import { pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('user id', () => {
  test('is set for a session restored at launch', async () => {
    const app = await renderApp({ email: TEST_EMAILS.all });
    const { setUserId } = app.adapters.crashReporter;

    await app.restart({ whileClosed: () => setUserId.mockClear() });

    expect(setUserId.mock.calls).toEqual([[app.api.findAccount(TEST_EMAILS.all).profile.userId]]);
  });

  test('is cleared at sign-out', async () => {
    const app = await renderApp({ email: TEST_EMAILS.all });

    await act(() => app.store.dispatch(endSession('signedOut')));

    expect(app.adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  });
});

describe('failed requests', () => {
  function renderWithFailure(status) {
    return renderApp({ arrange: ({ api }) => api.failRoute('GET /stations', { status }) });
  }

  test('status 500 is reported with the endpoint only', async () => {
    const { adapters } = await renderWithFailure(500);

    expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(
      new Error('Endpoint revalidateEntry answered status 500'),
    );
  });

  test('an outage is not reported', async () => {
    const { adapters } = await renderWithFailure(503);

    expect(adapters.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('render errors', () => {
  const renderError = new Error('Render failed');
  let navigatorSpy;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    navigatorSpy = jest.spyOn(navigatorModule, 'RootNavigator').mockImplementation(() => {
      throw renderError;
    });
  });

  test('show the crash screen', async () => {
    await renderApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('are reported', async () => {
    const { adapters } = await renderApp();

    expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(renderError);
  });

  test('leave a way back to Home', async () => {
    await renderApp();
    navigatorSpy.mockRestore();

    await pressControl('Reopen the app');

    expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  });
});
