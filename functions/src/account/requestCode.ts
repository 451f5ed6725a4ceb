// Sends a one-time code. Its reply is the same whether or not the address has an account.
import { once } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import { refuse, succeed } from '@domain/result';
import type { PublicHandler } from '../platform/handler';
import { addressPath } from './addresses';
import { permitCode } from './codeLimits';
import { issueCode, withdrawCode } from './codes';
import { describeCode } from './codeWording';

export const requestCode: PublicHandler<'requestCode'> = {
  isPublic: true,
  async run(server, { ip }, { address, language }) {
    const service = address.kind === 'phone' ? server.sms : server.mail;
    if (!service) return refuse(address.kind === 'phone' ? 'sms-unavailable' : 'mail-unavailable');
    const mayIssue = once(() => permitCode(server, { address, ip, dailyCap: service.dailyCap }));
    const issued = await issueCode(server, address, mayIssue);
    if (!issued.ok) return issued;

    const { code, resendAt, permit } = issued.value;
    const reply = succeed({ resendAt, ...(permit.isCapSpent && { isForMembersOnly: true }) });
    if (permit.isCapSpent && !(await server.db.doc(addressPath(address)).get()).exists)
      return reply;
    try {
      await service.sender.send({ to: address.value, ...describeCode(code, language) });
    } catch (error) {
      const cause = String(error).replaceAll(address.value, '[address]');
      logger.error('A code could not be delivered', { kind: address.kind, cause });
      await Promise.all([withdrawCode(server, address), permit.refund()]);
      return refuse('code-undelivered');
    }
    return reply;
  },
};
