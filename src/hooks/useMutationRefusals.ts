// Tells the member when the server refuses something that was shown as done, such as a like.
import { useEffect, useEffectEvent } from 'react';
import { useMember } from '@/context/services';
import { useToaster } from './useToasts';

export function useMutationRefusals(): void {
  const { refused } = useMember().mutations;
  const explain = useEffectEvent(useToaster().explain);
  useEffect(() => refused.subscribe(({ refusal }) => refusal && explain(refusal)), [refused]);
}
