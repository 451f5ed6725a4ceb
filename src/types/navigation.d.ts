// Types `useNavigation` everywhere.
import type { Routes } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
