// Sentry's config is Expo's, plus the ids that match a crash report to its source map.
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withInlineRequires } = require('./scripts/withInlineRequires');

module.exports = withInlineRequires(getSentryExpoConfig(__dirname));
