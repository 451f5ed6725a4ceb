// The code in an invite link.
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';

export const INVITE_PARAMETER = 'invite';
export const INVITE_CODE_BYTES = 12;
export const MAX_PASTED_LENGTH = 1000;
const CODE = /(?:^|[?&]invite=)([0-9a-f]{24})(?![0-9a-z])/;

/** Takes a bare code, a link, or a pasted message with a link in it. */
export function parseInvite(typed: string): Result<string> {
  const code = typed.length <= MAX_PASTED_LENGTH && CODE.exec(foldTyped(typed).toLowerCase())?.[1];
  return code ? succeed(code) : refuse('invite-invalid');
}
