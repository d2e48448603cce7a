const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * On iOS, expo-notifications adds the push entitlement and expo-task-manager the `fetch` background
 * mode. The app uses neither. List this plugin before them: the first one's changes are made last.
 */
module.exports = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    const { UIBackgroundModes: modes = [] } = mod.modResults;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
