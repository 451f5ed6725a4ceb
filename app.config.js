// Adds to app.json what comes from the operator's settings.
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;
  return {
    ...config,
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
};
