const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds. Reminders are local, and a free Apple
 * account cannot sign an app that has it. List it before expo-notifications: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults["aps-environment"];
    return config;
  });
};
