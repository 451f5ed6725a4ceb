// Development's settings: the real SMTP and S3 adapters on stand-ins, and SMS that only reaches the
// dev server.
import { DEFAULT_TIERS } from '@domain/wallet/tiers';
import { createIceIssuer, iceSettingsSchema } from '@functions/platform/iceServers';
import { createS3Bucket } from '@functions/platform/s3Bucket';
import type { Adapters, SmsSender } from '@functions/platform/server';
import { createSmtpMailSender } from '@functions/platform/smtpMailSender';
import type { Ports } from '../ports';

export const DEV_BUCKET = {
  name: 'istikan',
  credentials: { accessKeyId: 'development', secretAccessKey: 'known to all', region: 'us-east-1' },
};

function createDevSmsSender(devServerPort: number): SmsSender {
  return {
    async send(sms) {
      await fetch(`http://127.0.0.1:${devServerPort}/sms`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(sms),
      });
    },
  };
}

export function devAdapters(ports: Ports): Adapters {
  // Signed URLs name their host, so a phone needs the one that it can reach.
  const mediaHost = process.env.ISTIKAN_LAN_ADDRESS ?? '127.0.0.1';
  const bucketUrl = `http://${mediaHost}:${ports.media}/${DEV_BUCKET.name}`;
  // Two tabs, or two phones on one network, reach each other with no server's help.
  const calls = process.env.ISTIKAN_TEST_CALLS;
  return {
    pepper: 'a pepper for development, known to all',
    tiers: DEFAULT_TIERS,
    bucket: createS3Bucket({ ...DEV_BUCKET.credentials, bucketUrl }),
    issueIceServers: createIceIssuer(calls ? iceSettingsSchema.parse(JSON.parse(calls)) : {}),
    mail: {
      sender: createSmtpMailSender({
        host: '127.0.0.1',
        port: ports.mail,
        from: 'codes@istikan.test',
      }),
      dailyCap: 10_000,
    },
    sms: { sender: createDevSmsSender(ports.devServer), dailyCap: 10_000 },
  };
}
