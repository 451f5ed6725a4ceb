// The one owner of sound. Whatever starts to play or record silences what had it before.
export interface Speaker {
  /** Returns a function that gives it back. */
  take(silence: () => void): () => void;
}

export function createSpeaker(): Speaker {
  let silenceHolder: (() => void) | null = null;
  return {
    take(silence) {
      if (silenceHolder !== silence) silenceHolder?.();
      silenceHolder = silence;
      return () => {
        if (silenceHolder === silence) silenceHolder = null;
      };
    },
  };
}
