// Development entry of the functions: the same handlers, with stand-ins for SMS and mail.
import { defineFunctions } from '@functions/defineFunctions';
import { createServer } from '@functions/platform/server';
import { devAdapters } from './server/devAdapters';
import { portsFromEnvironment } from './stack/environment';

module.exports = defineFunctions(() => createServer(devAdapters(portsFromEnvironment())));
