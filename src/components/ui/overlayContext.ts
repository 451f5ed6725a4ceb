// Lets something inside a sheet close it, and any beneath it, before it leads to another screen.
import { noop } from 'es-toolkit/function';
import { createContext } from 'react';

export const CloseOverlaysContext = createContext<() => void>(noop);
