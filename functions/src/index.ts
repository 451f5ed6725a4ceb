// Release entry of the functions: real adapters, from the operator's secret.
import { defineJsonSecret } from 'firebase-functions/params';
import { defineFunctions } from './defineFunctions';
import { createServer } from './platform/server';
import { facilitiesFromSettings } from './platform/settings';

const settings = defineJsonSecret<unknown>('ISTIKAN_SETTINGS');

module.exports = defineFunctions(
  () => createServer(facilitiesFromSettings(settings.value())),
  [settings],
);
