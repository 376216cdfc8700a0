import '@expo/metro-runtime';
// The app imports this dynamically. Importing it here keeps it in the main bundle, as on a phone, for offline use.
import 'proj4';
import './browser/page.css';
import { App } from '@stammweg/frontend/app/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableOfflineReload } from './browser/offline-reload';
import { followAppLanguage } from './browser/page-language';
import { browserScreenAdapters } from './browser/screen-adapters';
import { browserServiceAdapters } from './browser/service-adapters';
import { acquireTabLock } from './browser/tab-lock';

async function startApp(): Promise<void> {
  await Promise.all([acquireTabLock(), enableOfflineReload()]);
  followAppLanguage();
  registerRootComponent(() =>
    createElement(App, { serviceAdapters: browserServiceAdapters, screenAdapters: browserScreenAdapters }),
  );
}

void startApp();
