// Adds to app.json what comes from the operator's settings.
const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always claims Apple's push service, which local notifications do not need.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

function withSettings(config) {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;
  return withoutPush({
    ...config,
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  });
}

module.exports = { withSettings };
