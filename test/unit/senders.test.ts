import { once } from 'node:events';
import { createServer } from 'node:http';
import { describeCode } from '@functions/account/codeWording';
import { createKannelSmsSender } from '@functions/platform/kannelSmsSender';
import { createSmtpMailSender } from '@functions/platform/smtpMailSender';
import { startMailSink } from '../../dev/server/mailSink';

const { subject, text } = describeCode('048291', 'ar');

async function sendThroughGateway(status) {
  let query;
  const gateway = createServer((request, response) => {
    query = Object.fromEntries(new URL(request.url, 'http://gateway').searchParams);
    response.writeHead(status, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  const url = `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms`;
  await createKannelSmsSender({ url, username: 'istikan', password: 'a&to=b', from: 'Istikan' })
    .send({ to: '+9647700000123', text })
    .finally(() => gateway.close());
  return query;
}

test('an SMS reaches the gateway as UCS-2, with every value intact', async () => {
  expect(await sendThroughGateway(202)).toEqual({
    username: 'istikan',
    password: 'a&to=b',
    from: 'Istikan',
    to: '+9647700000123',
    text,
    coding: '2',
    charset: 'UTF-8',
    validity: '5',
  });
});

test('a gateway’s refusal is an error that holds no secret', async () => {
  await expect(sendThroughGateway(403)).rejects.toThrow(/^The SMS gateway answered 403$/);
});

test('Arabic mail arrives intact over SMTP', async () => {
  const inbox = [];
  const sink = await startMailSink(0, (mail) => inbox.push(mail));
  await createSmtpMailSender({
    host: '127.0.0.1',
    port: sink.address().port,
    from: 'codes@example.com',
  })
    .send({ to: 'zainab@example.com', subject, text })
    .finally(() => sink.close());
  expect(inbox).toMatchObject([{ to: 'zainab@example.com', subject }]);
  expect(inbox[0].text.replaceAll('\r', '').trim()).toBe(text);
});
