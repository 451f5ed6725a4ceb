// For a listener that a screen asks for, which may be before Firebase knows who is signed in.
import type { MemberContext } from './memberContext';

/** Returns a function that stops the listener, or keeps it from ever starting. */
export function watchOnceOnline(
  { connection, scope }: Pick<MemberContext, 'connection' | 'scope'>,
  watch: () => () => void,
): () => void {
  let isWanted = true;
  let stop: (() => void) | undefined;
  scope.run(
    connection.whenOnline().then(() => {
      if (isWanted) stop = watch();
    }),
  );
  return () => {
    isWanted = false;
    stop?.();
  };
}
