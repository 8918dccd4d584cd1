import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { PhoneTimePickerRow } from './src/adapters/PhoneTimePickerRow';
import { PhoneWebView } from './src/adapters/PhoneWebView';
import { scheduleRefreshes } from './src/adapters/scheduleRefreshes';
import { createServices } from './src/createServices';

const services = createServices(createPhoneAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? null));

scheduleRefreshes(services);
registerRootComponent(() =>
  createElement(App, { services, timePickerRow: PhoneTimePickerRow, webView: PhoneWebView }),
);
