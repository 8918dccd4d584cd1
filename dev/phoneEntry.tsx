import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createPhoneAdapters } from '../src/adapters/createPhoneAdapters';
import { PhoneTimePickerRow } from '../src/adapters/PhoneTimePickerRow';
import { PhoneWebView } from '../src/adapters/PhoneWebView';
import { scheduleRefreshes } from '../src/adapters/scheduleRefreshes';
import { createServices } from '../src/createServices';
import { getDevelopmentAddresses } from './addresses';
import { createDevMenuBilling } from './billing/createDevMenuBilling';

const { serverUrl } = getDevelopmentAddresses(`http://${Constants.expoConfig?.hostUri}`);
const services = createServices({
  ...createPhoneAdapters(serverUrl),
  allowsInsecureServer: true,
  billing: createDevMenuBilling(),
});

scheduleRefreshes(services);
registerRootComponent(() => (
  <App services={services} timePickerRow={PhoneTimePickerRow} webView={PhoneWebView} />
));
