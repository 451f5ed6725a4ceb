// Release entry of the functions: real adapters, from the operator's secret.
import { defineJsonSecret } from 'firebase-functions/params';
import { defineFunctions } from './defineFunctions';
import { createServer } from './platform/server';
import { adaptersFromSettings } from './platform/settings';

const settings = defineJsonSecret<unknown>('ISTIKAN_SETTINGS');

module.exports = defineFunctions(
  () => createServer(adaptersFromSettings(settings.value())),
  [settings],
);
