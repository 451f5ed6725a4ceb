// The browser's notifications, standing in for a phone's tray while the tab is hidden.
import type { Tray, TrayResponse } from '@/types/notifications';

export function createBrowserTray(): Tray {
  const shown = new Map<string, Notification>();
  let respond: ((response: TrayResponse) => Promise<void>) | undefined;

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
        void respond?.({ button: null, route });
      };
      shown.set(id, notification);
    },
    dismiss,
    async dismissAll() {
      await Promise.all([...shown.keys()].map(dismiss));
    },
    onResponse: (handler) => void (respond = handler),
  };
}
