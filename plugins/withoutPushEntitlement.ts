import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always requests the push entitlement. Earshot's notifications are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
