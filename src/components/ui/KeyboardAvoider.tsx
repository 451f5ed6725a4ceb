// Keeps its content above the keyboard, with the view that the entry handed in.
import { createContext, createElement, Fragment, use } from 'react';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

export const KeyboardAvoiderContext = createContext<ComponentType<PropsWithChildren>>(Fragment);

export function KeyboardAvoider({ children }: PropsWithChildren): ReactNode {
  return createElement(use(KeyboardAvoiderContext), null, children);
}
