// Keeps the tray in step with what should be in it. A chat's messages share one notification.
import { sortBy } from 'es-toolkit/array';
import type { Instant } from '@domain/time';
import type { Locale } from '@/i18n/locale';
import type { Device } from '@/types/device';
import type { TrayNotification } from '@/types/notifications';
import { takeTurns } from '@/utils/takeTurns';

interface Line extends Omit<TrayNotification, 'count' | 'isCorrection'> {
  /** The id of the notification that holds it. */
  groupId: string;
  sentAt: Instant;
}

export interface TrayGroups {
  add(line: Line): void;
  reword(id: string, body: string | undefined): void;
  remove(id: string): void;
  clear(): void;
}

const MAX_LINES = 500;

// So that a text cannot pass for several messages.
const onOneLine = (body: string | undefined): string | undefined => body?.replace(/\s*\n\s*/g, ' ');

export function createTrayGroups(
  { tray, reportError }: Device,
  getLocale: () => Locale,
): TrayGroups {
  const inTurn = takeTurns();
  // Android drops rapid updates, so changes that wait their turn are drawn as one.
  const pending = new Map<string, { shouldAlert: boolean }>();
  let lines: Line[] = [];

  async function draw(id: string): Promise<void> {
    const change = pending.get(id);
    if (!change) return;
    pending.delete(id);
    const group = sortBy(
      lines.filter(({ groupId }) => groupId === id),
      ['sentAt'],
    );
    const newest = group.at(-1);
    if (!newest) return tray.dismiss(id);
    const { channel, title, route, buttons } = newest;
    const bodies = group.map(({ body }) => body).filter((body, at, all) => body !== all[at - 1]);
    const shown = { id, channel, title, body: bodies.join('\n'), route, buttons };
    await tray.show(
      { ...shown, count: group.length, isCorrection: !change.shouldAlert },
      getLocale(),
    );
  }

  function redraw(id: string, shouldAlert: boolean): void {
    pending.set(id, { shouldAlert: shouldAlert || Boolean(pending.get(id)?.shouldAlert) });
    inTurn('tray', () => draw(id)).catch(reportError);
  }

  return {
    add(line) {
      lines = [...lines, { ...line, body: onOneLine(line.body) }].slice(-MAX_LINES);
      redraw(line.groupId, true);
    },
    reword(id, body) {
      const line = lines.find((one) => one.id === id);
      if (!line) return;
      line.body = onOneLine(body);
      redraw(line.groupId, false);
    },
    remove(id) {
      redraw(lines.find((line) => line.id === id)?.groupId ?? id, false);
      lines = lines.filter((line) => line.id !== id);
    },
    clear() {
      lines = [];
      inTurn('tray', () => tray.dismissAll()).catch(reportError);
    },
  };
}
