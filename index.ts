import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { createServices } from './src/createServices';

const services = createServices(createPhoneAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? null));

registerRootComponent(() => createElement(App, { services }));
