const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local notifications do not need. List this
 * plugin before it: the changes of the plugin listed first are made last.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (withPlist) => {
    delete withPlist.modResults['aps-environment'];
    return withPlist;
  });
