import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';

import { addTestCleanup, signIn, type Phone } from './phoneFixture';

export async function renderApp({ apiUrl, adapters }: Phone) {
  // Real sockets update the app at any moment, so not every update can be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { unmountAsync } = await renderAsync(<App apiUrl={apiUrl} adapters={adapters} />);
  addTestCleanup(unmountAsync);
}

/** Launches the app on a phone that signed in and synced during an earlier run. */
export async function renderSignedInApp(phone: Phone) {
  await signIn(phone);
  await phone.sessionManager.closeSession();
  await renderApp(phone);
}
