// Release entry of the functions: real adapters, from the operator's secrets.
import { defineJsonSecret, expr, projectID } from 'firebase-functions/params';
import { defineFunctions } from './defineFunctions';
import { onlyStorage } from './deployment';
import { createServer } from './platform/server';
import { adaptersFromSettings, bucketFromSettings } from './platform/settings';

const settings = defineJsonSecret<unknown>('ISTIKAN_SETTINGS');
const mediaSettings = defineJsonSecret<unknown>('ISTIKAN_MEDIA_SETTINGS');

module.exports = defineFunctions({
  main: {
    secrets: [settings],
    buildServer: () => createServer(adaptersFromSettings(settings.value())),
  },
  files: {
    secrets: [mediaSettings],
    // In full, since the CLI does not expand the short form when it grants a secret.
    serviceAccount: expr`istikan-media@${projectID}.iam.gserviceaccount.com`,
    buildServer: () => createServer(onlyStorage(bucketFromSettings(mediaSettings.value()))),
  },
});
