// The one owner of sound. Whatever starts to play or record silences what had it before.
export interface AudioFocus {
  /** Returns a function that gives it back. */
  acquire(silence: () => void): () => void;
  /** For a call, which nothing may interrupt. Returns a function that gives it back. */
  reserve(): () => void;
  /** While it is, nothing else may start. */
  isReserved(): boolean;
}

export function createAudioFocus(): AudioFocus {
  let silenceOwner: (() => void) | null = null;
  let isReserved = false;
  return {
    reserve() {
      isReserved = true;
      silenceOwner?.();
      return () => (isReserved = false);
    },
    isReserved: () => isReserved,
    acquire(silence) {
      if (silenceOwner !== silence) silenceOwner?.();
      silenceOwner = silence;
      return () => {
        if (silenceOwner === silence) silenceOwner = null;
      };
    },
  };
}
