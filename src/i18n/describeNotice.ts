// A change to a chat, in a sentence.
import type { ChatNotice } from '@domain/chats/notice';
import { isolate } from './bidi';
import { describeTimer } from './describeTimer';
import type { Locale } from './locale';

export interface Cast {
  /** A channel does not say which admin acted. */
  voice: 'byMe' | 'byOther' | 'byChannel';
  actorName: string;
  readerId: string;
  nameOf(userId: string): string;
}

export function describeNotice(
  notice: ChatNotice,
  { voice, actorName, readerId, nameOf }: Cast,
  { t }: Locale,
): string {
  const sentences = voice === 'byMe' ? 'notices.byMe' : 'notices.byOther';
  const actor = voice === 'byChannel' ? t('notices.anAdmin') : isolate(actorName);
  if (notice.event === 'timerSet') {
    if (notice.timerSeconds === null) return t(`${sentences}.timerOff`, { actor });
    return t(`${sentences}.timerOn`, { actor, timer: describeTimer(notice.timerSeconds, t) });
  }
  if ('title' in notice)
    return t(`${sentences}.${notice.event}`, { actor, title: isolate(notice.title) });
  if (!('userIds' in notice)) return t(`${sentences}.${notice.event}`, { actor });

  const named = notice.userIds
    .filter((userId) => userId !== readerId)
    .map((userId) => isolate(nameOf(userId)))
    .join(t('notices.comma') + ' ');
  const more = notice.count - notice.userIds.length;
  const names = more > 0 ? t('notices.andMore', { names: named, more }) : named;
  if (!notice.userIds.includes(readerId))
    return t(`${sentences}.${notice.event}`, { actor, names });
  return t(`notices.toMe.${notice.count > 1 ? 'addedWithOthers' : notice.event}`, { actor, names });
}
