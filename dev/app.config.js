// The release app's config, under its own name and id, plus the browser.
const { expo } = require('../app.json');
const { withSettings } = require('../scripts/withSettings');

const release = withSettings(
  JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/')),
);

module.exports = {
  ...release,
  name: 'Istikan Dev',
  platforms: [...release.platforms, 'web'],
  ios: { ...release.ios, bundleIdentifier: `${release.ios.bundleIdentifier}.dev` },
  android: { ...release.android, package: `${release.android.package}.dev` },
  web: { favicon: '../assets/favicon.png' },
};
