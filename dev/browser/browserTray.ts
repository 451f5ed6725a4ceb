// The browser's notifications, standing in for a phone's tray while the tab is hidden.
import type { Route, Tray } from '@/types/notifications';

export function createBrowserTray(): Tray {
  const shown = new Map<string, Notification>();
  const listeners = new Set<(route: Route) => void>();

  async function dismiss(id: string): Promise<void> {
    shown.get(id)?.close();
    shown.delete(id);
  }

  return {
    askPermission: () => Notification.requestPermission(),
    isAllowed: async () => Notification.permission === 'granted',
    async show({ id, title, body, route }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        focus();
        for (const listener of listeners) listener(route);
      };
      shown.set(id, notification);
    },
    dismiss,
    async dismissAll() {
      await Promise.all([...shown.keys()].map(dismiss));
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
