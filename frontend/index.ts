import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { nativeScreenAdapters } from './src/device/native/screen-adapters';
import { nativeServiceAdapters } from './src/device/native/service-adapters';

registerRootComponent(() =>
  createElement(App, { serviceAdapters: nativeServiceAdapters, screenAdapters: nativeScreenAdapters }),
);
