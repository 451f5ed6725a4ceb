// An SMTP server that keeps nothing and delivers nowhere.
import { once } from 'node:events';
import type { Server } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Delivery {
  to: string;
  text: string;
  subject?: string;
}

export async function readMail(raw: Buffer): Promise<Omit<Delivery, 'to'>> {
  const { subject, text = '' } = await PostalMime.parse(raw);
  return { subject, text };
}

export async function startMailSink(
  port: number,
  onMail: (mail: Delivery) => void,
): Promise<Server> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(readMail)
        .then((mail) => {
          for (const { address } of envelope.rcptTo) onMail({ to: address, ...mail });
          done();
        }, done);
    },
  });
  const server = sink.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
