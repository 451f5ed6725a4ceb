// The dev server serves the panel and the tests: it holds the codes "sent", signs sample people in and
// passes time.
import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { findOrOpenAccount } from '@functions/account/openAccount';
import { startSession } from '@functions/account/startSession';
import type { Server } from '@functions/platform/server';
import type { DevServerState, SentCode } from '../devServerState';
import type { Ports } from '../ports';
import { SAMPLE_PEOPLE } from '../samples/people';
import { startMailSink, type Delivery } from './mailSink';
import { passADay, readDaysPassed } from './passTime';

const CODES_KEPT = 200;

interface Options {
  host: string;
  ports: Ports;
  onCode?(sent: SentCode): void;
}

/** Resolves to a function that stops it. */
export async function startDevServer(
  server: Server,
  { host, ports, onCode }: Options,
): Promise<() => void> {
  const state: DevServerState = { codes: [], daysPassed: await readDaysPassed(server) };

  function receive({ to, text }: Delivery): void {
    const code = /\d{6}/.exec(text)?.[0];
    if (!code) {
      state.notice = `${to}\n${text.trim()}`;
      return;
    }
    const sent = { to, code };
    state.codes = [sent, ...state.codes].slice(0, CODES_KEPT);
    onCode?.(sent);
  }

  const devServer = express()
    .use(cors(), express.json())
    .get('/state', (_request, response) => response.json(state))
    .post('/sms', (request, response) => {
      receive(request.body as Delivery);
      response.json({});
    })
    .post('/sign-in/:phone', async ({ params: { phone } }, response) => {
      if (!Object.values(SAMPLE_PEOPLE).some((person) => person.phone === phone)) {
        return response.sendStatus(404);
      }
      const userId = await findOrOpenAccount(server, { kind: 'phone', value: phone });
      return response.json({ token: await startSession(server, userId, { gavePin: true }) });
    })
    .post('/pass-a-day', async (_request, response) => {
      await passADay(server);
      state.daysPassed = await readDaysPassed(server);
      response.json({});
    })
    .listen(ports.devServer, host);

  const [sink] = await Promise.all([
    startMailSink(ports.mail, receive),
    once(devServer, 'listening'),
  ]);
  return () => {
    sink.close();
    devServer.close().closeAllConnections();
  };
}
