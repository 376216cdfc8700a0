import '@expo/metro-runtime';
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
