const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the remote-push entitlement that expo-notifications always adds. Every alert here is local, and a free Apple
 * account cannot sign an app that has it. List it before expo-notifications: config mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
};
