// The phone's permission to notify. No push token is ever asked for.
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

export const mayNotify = async (): Promise<boolean> => (await getPermissionsAsync()).granted;

export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}
