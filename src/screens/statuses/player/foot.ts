// What the two bars beneath a status have in common.
import type { StatusPointer } from '@domain/statuses/status';

export const FOOT_HEIGHT = 60;

export interface FootProps {
  status: StatusPointer;
  /** The status waits while its foot is in use. */
  onBusy(isBusy: boolean): void;
}
