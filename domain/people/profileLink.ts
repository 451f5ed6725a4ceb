// A profile's link holds the member's id, since a username can pass to someone else.
import { idSchema } from '../ids';

export const MEMBER_PARAMETER = 'member';

const IN_A_LINK = /\bjoin\/?\?member=([A-Za-z0-9-]+)/;

/** Null when it is some other link. */
export function memberIdIn(link: string): string | null {
  return idSchema.safeParse(IN_A_LINK.exec(link)?.[1]).data ?? null;
}
