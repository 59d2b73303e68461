import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';
import { getApiUrl } from '@/adapters/native/getApiUrl';
import { App } from '@/App';

void preventAutoHideAsync();

const appProps = { apiUrl: getApiUrl(), adapters: createNativeAdapters() };
registerRootComponent(() => createElement(App, appProps));
