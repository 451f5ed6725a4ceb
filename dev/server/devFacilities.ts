// Development's settings: real SMTP into the local sink, and SMS that only reaches the desk.
import type { Facilities, SmsSender } from '@functions/platform/server';
import { createSmtpMailSender } from '@functions/platform/smtpMailSender';
import type { Ports } from '../ports';

function createDeskSmsSender(deskPort: number): SmsSender {
  return {
    async send(sms) {
      await fetch(`http://127.0.0.1:${deskPort}/sms`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(sms),
      });
    },
  };
}

export function devFacilities(ports: Ports): Facilities {
  return {
    pepper: 'a pepper for development, known to all',
    mail: createSmtpMailSender({ host: '127.0.0.1', port: ports.mail, from: 'codes@istikan.test' }),
    sms: { sender: createDeskSmsSender(ports.desk), dailyCap: 10_000 },
  };
}
