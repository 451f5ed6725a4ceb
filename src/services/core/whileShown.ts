// Attaches a screen's own listener once the screen is drawn and the server is answering.
import type { MemberContext } from './memberContext';

const DRAWING_MS = 150;

export function whileShown(
  { connection, scope }: MemberContext,
  attach: () => () => void,
): () => void {
  let isShown = true;
  let detach: (() => void) | undefined;
  scope.run(
    Promise.all([scope.sleep(DRAWING_MS), connection.whenOnline()]).then(() => {
      if (isShown) detach = attach();
    }),
  );
  return () => {
    isShown = false;
    detach?.();
  };
}
