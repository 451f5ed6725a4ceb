// Sends a server action as the signed-in member.
import { useMember } from '@/context/services';
import type { SendRequest } from '@/services/core/api';

export function useRequest(): SendRequest {
  return useMember().request;
}
