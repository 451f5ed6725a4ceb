// Overrides what libraries declare in their own Android manifests.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const NOTIFICATION_RECEIVER = 'app.notifee.core.NotificationReceiverActivity';

const withManifestOverrides = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    // The compressor's MP3 encoder allows backups, which fails the merge unless ours wins.
    application.$['tools:replace'] = 'android:allowBackup';
    // The library exports it, which would let any app press Reply in the member's name.
    const receiver = {
      'android:name': NOTIFICATION_RECEIVER,
      'android:exported': 'false',
      'tools:replace': 'android:exported',
    };
    const others = application.activity.filter(
      ({ $ }) => $['android:name'] !== NOTIFICATION_RECEIVER,
    );
    application.activity = [...others, { $: receiver }];
    return manifest;
  });

module.exports = { withManifestOverrides };
