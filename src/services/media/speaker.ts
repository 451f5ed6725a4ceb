// The one owner of sound. Whatever starts to play or record silences what had it before.
export interface Speaker {
  /** Returns a function that gives it back. */
  take(silence: () => void): () => void;
  /** For a call, which nothing may interrupt. Returns a function that gives it back. */
  reserve(): () => void;
  /** While it is, nothing else may start. */
  isReserved(): boolean;
}

export function createSpeaker(): Speaker {
  let silenceHolder: (() => void) | null = null;
  let isReserved = false;
  return {
    reserve() {
      isReserved = true;
      silenceHolder?.();
      return () => (isReserved = false);
    },
    isReserved: () => isReserved,
    take(silence) {
      if (silenceHolder !== silence) silenceHolder?.();
      silenceHolder = silence;
      return () => {
        if (silenceHolder === silence) silenceHolder = null;
      };
    },
  };
}
