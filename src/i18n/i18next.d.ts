// Makes a mistyped key a compile error.
import type { en } from './en/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
