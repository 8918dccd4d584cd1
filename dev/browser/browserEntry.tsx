import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createServices } from '../../src/createServices';
import { getDevelopmentAddresses } from '../addresses';
import { createBrowserAdapters } from './createBrowserAdapters';

const addresses = getDevelopmentAddresses(window.location.href);
const services = createServices(createBrowserAdapters(addresses));

registerRootComponent(() => <App services={services} />);
