import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { BrowserDirectionRoot } from './browserLocalization';
import { cancelClickAfterLongPress } from './cancelClickAfterLongPress';
import { claimDeviceKey } from './claimDeviceKey';
import { createBrowserAdapters } from './createBrowserAdapters';
import { loadRoboto } from './loadRoboto';

const DEV_API_PORT = 4000;

/** In a frame of the phone's size, the app measures its window and places its modals as on a phone. */
function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = 'phone-frame';
  frame.title = 'Tern';
  frame.src = location.href;
  document.body.replaceChildren(frame);
}

async function startApp(): Promise<void> {
  const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? DEV_API_PORT);
  const [deviceKey] = await Promise.all([claimDeviceKey(), loadRoboto()]);
  const adapters = createBrowserAdapters(deviceKey);
  addEventListener('click', cancelClickAfterLongPress, { capture: true });
  registerRootComponent(() => (
    <BrowserDirectionRoot>
      <App apiUrl={`http://${location.hostname}:${apiPort}`} adapters={adapters} />
    </BrowserDirectionRoot>
  ));
}

if (window === window.top && matchMedia('(min-width: 520px) and (not (pointer: coarse))').matches) {
  showPhoneFrame();
} else {
  void startApp();
}
