// Asks the server about what is being typed, once the typing pauses, until it answers.
import { useEffect, useEffectEvent, useState } from 'react';
import type { Result } from '@domain/result';
import { useIsOffline } from './useIsOffline';

const PAUSE_MS = 350;

/** Null while there is no question, or no answer to this one yet. */
export function useAnswerAsTyped<Value>(
  question: string | null,
  ask: (question: string) => Promise<Result<Value>>,
): Result<Value> | null {
  const [latest, setLatest] = useState<{ question: string; answer: Result<Value> } | null>(null);
  const askNow = useEffectEvent(ask);
  // The question is asked again when the connection returns.
  const isOffline = useIsOffline();

  useEffect(() => {
    if (question === null) return undefined;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout>;
    const askAfter = (pauseMs: number): void => {
      timer = setTimeout(() => {
        void askNow(question).then((answer) => {
          if (!isCurrent) return;
          setLatest({ question, answer });
          if (!answer.ok && answer.reason === 'unreachable') askAfter(2 * pauseMs);
        });
      }, pauseMs);
    };
    askAfter(PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [question, isOffline]);

  return latest?.question === question ? latest.answer : null;
}
