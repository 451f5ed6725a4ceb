// Asks for the fingerprint or face of the phone's owner. The phone falls back to its screen lock.
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { DONE, refuse, type Result } from '@domain/result';
import type { OwnerPrompt } from '@/types/device';

export async function confirmOwner({ title, cancelLabel }: OwnerPrompt): Promise<Result> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return refuse('no-screen-lock');
  const { success } = await authenticateAsync({ promptMessage: title, cancelLabel });
  return success ? DONE : refuse('owner-unconfirmed');
}
