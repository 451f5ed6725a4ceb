// Adds to app.json what comes from the operator's settings.
const { withEntitlementsPlist } = require('expo/config-plugins');
const { withManifestOverrides } = require('./withManifestOverrides');

// expo-notifications always claims Apple's push service, which local notifications do not need.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

function withAppLinks(config) {
  if (!process.env.EXPO_PUBLIC_LINKS_URL) return config;
  const { host } = new URL(process.env.EXPO_PUBLIC_LINKS_URL);
  const invites = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/join' }],
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [invites] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
}

function withSettings(config) {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;
  const withMaps = {
    ...config,
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
  return withManifestOverrides(withoutPush(withAppLinks(withMaps)));
}

module.exports = { withSettings };
