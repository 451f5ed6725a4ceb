// Sentry's config is Expo's, plus the ids that match a crash report to its source map.
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withInlineRequires } = require('./scripts/withInlineRequires');

// Settings are compiled into the code, and Metro's cache would go on serving the first that it saw.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = {
  ...withInlineRequires(getSentryExpoConfig(__dirname, { includeWebReplay: false })),
  cacheVersion: JSON.stringify(settings.sort()),
};
