// What a notification carries, and how the phone's report of a press is read.
import { TRAY_BUTTONS, type Route, type TrayResponse } from '@/types/notifications';

export const dataOf = (route: Route): Record<string, string> => ({ route: JSON.stringify(route) });

export function responseOf(
  actionId: string,
  data?: Record<string, unknown>,
  text?: string,
): TrayResponse {
  return {
    button: TRAY_BUTTONS.find((button) => button === actionId) ?? null,
    route: typeof data?.route === 'string' ? (JSON.parse(data.route) as Route) : null,
    text,
  };
}
