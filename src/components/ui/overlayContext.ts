// What the contents of a sheet or a dialog can know of it, and ask of it.
import { noop } from 'es-toolkit/function';
import { createContext } from 'react';

/** Closes it, and any beneath it, before going to another screen. */
export const CloseOverlaysContext = createContext<() => void>(noop);

/** While it is locked, the member cannot close a sheet. */
export const LockSheetContext = createContext<(isLocked: boolean) => void>(noop);

/** Android raises no keyboard for a field that takes the focus before its window has appeared. */
export const HasAppearedContext = createContext(true);
