// Each adapter against a local server that accepts, refuses, stalls or answers wrongly.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { describeCode } from '@functions/account/codeWording';
import { createKannelSmsSender } from '@functions/platform/kannelSmsSender';
import { createS3Bucket } from '@functions/platform/s3Bucket';
import { createSmtpMailSender } from '@functions/platform/smtpMailSender';
import { startMailSink } from '../../dev/server/mailSink';

const { subject, text } = describeCode('048291', 'ar');
const STALL = null;

const stops = [];
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  for (const stop of stops.splice(0)) stop();
});

async function listen(server) {
  server.on('connection', (socket) => stops.push(() => socket.destroy()));
  stops.push(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Gives each of `answers` in turn, and then the last again. A stall lasts until the deadline. */
async function serve(...answers) {
  const requests = [];
  const deadline = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  const port = await listen(
    createServer(async (request, response) => {
      const query = Object.fromEntries(new URL(request.url, 'http://local').searchParams);
      const count = requests.push({ query, body: await readText(request) });
      const answer = answers[Math.min(count, answers.length) - 1];
      if (answer === STALL) deadline.abort(new Error('Timed out'));
      else response.writeHead(answer[0]).end(answer[1]);
    }),
  );
  return { requests, origin: `http://127.0.0.1:${port}` };
}

describe('SMS', () => {
  async function send(answer) {
    const { origin, requests } = await serve(answer);
    const url = `${origin}/cgi-bin/sendsms`;
    const settings = { url, username: 'istikan', password: 'a&to=b', from: 'Istikan' };
    await createKannelSmsSender(settings).send({ to: '+9647700000123', text });
    return requests[0].query;
  }

  test('reaches the gateway as UCS-2, with every value intact', async () => {
    expect(await send([202, '0: Accepted for delivery'])).toEqual({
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

  test.each([
    [[403, 'Authorization failed'], /^The SMS gateway answered 403$/],
    [[202, '3: Queued for later delivery'], /no link to the carrier$/],
    [[200, '<html>Welcome</html>'], /did not accept the message$/],
    [STALL, /Timed out/],
  ])('is not counted as sent on the answer %j', (answer, words) =>
    expect(send(answer)).rejects.toThrow(words),
  );
});

describe('storage', () => {
  async function bucketOn(...answers) {
    const { origin, requests } = await serve(...answers);
    const keys = { accessKeyId: 'a', secretAccessKey: 's', region: 'us-east-1' };
    return { requests, bucket: createS3Bucket({ ...keys, bucketUrl: `${origin}/istikan` }) };
  }

  test('sends a file again, whole, after a 503', async () => {
    const { bucket, requests } = await bucketOn([503, 'SlowDown'], [200]);
    const sizeBytes = await bucket.write('name', __filename);
    expect(requests.map(({ body }) => Buffer.byteLength(body))).toEqual([sizeBytes, sizeBytes]);
  });

  test('repeats a copy that failed under a 200', async () => {
    const { bucket, requests } = await bucketOn([200, '<Error/>'], [200, '<CopyObjectResult/>']);
    await bucket.copy('one', 'other');
    expect(requests).toHaveLength(2);
  });

  test.each([
    [[403], /with 403$/, 1],
    [[503], /with 503$/, 4],
    [[200, '<html>Welcome</html>'], /no ListBucketResult$/, 4],
    [STALL, /Timed out/, 1],
  ])('does not take the answer %j for an empty list', async (answer, words, tries) => {
    const { bucket, requests } = await bucketOn(answer);
    await expect(bucket.list('name')).rejects.toThrow(words);
    expect(requests).toHaveLength(tries);
  });
});

describe('mail', () => {
  const send = (port) =>
    createSmtpMailSender({ host: '127.0.0.1', port, from: 'codes@example.com' }).send({
      to: 'zainab@example.com',
      subject,
      text,
    });

  test('in Arabic arrives intact', async () => {
    const inbox = [];
    const sink = await startMailSink(0, (mail) => inbox.push(mail));
    await send(sink.address().port).finally(() => sink.close());
    expect(inbox).toMatchObject([{ to: 'zainab@example.com', subject }]);
    expect(inbox[0].text.replaceAll('\r', '').trim()).toBe(text);
  });

  test.each(['554 No service', 'HTTP/1.1 400 Bad Request'])(
    'is not counted as sent on the greeting %j',
    async (greeting) => {
      const port = await listen(createTcpServer((socket) => socket.write(`${greeting}\r\n`)));
      await expect(send(port)).rejects.toThrow('Invalid greeting');
    },
  );

  test('gives up on a server that says nothing', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    const silent = createTcpServer();
    const sending = send(await listen(silent)).catch(({ code }) => code);
    await once(silent, 'connection');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await sending).toBe('ETIMEDOUT');
  });
});
