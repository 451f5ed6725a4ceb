// The release app's config: app.json, and what comes from the operator's settings.
const { createRunOncePlugin } = require('expo/config-plugins');
const { withSettings } = require('./scripts/withSettings');

// Expo applies the development client's plugin wherever it finds it installed, unless it has run.
// It would give the release a second URL scheme and a search of the local network.
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

// Sentry's plugin uploads source maps, and fails a build that has no account to upload them to.
const withSentry = (config) =>
  process.env.EXPO_PUBLIC_SENTRY_DSN
    ? { ...config, plugins: [...config.plugins, '@sentry/react-native/expo'] }
    : config;

module.exports = ({ config }) => withoutDevClient(withSentry(withSettings(config)));
