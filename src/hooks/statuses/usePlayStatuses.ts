// Opens the player.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Routes } from '@/types/routes';

export function usePlayStatuses(): (params: Routes['StatusPlayer']) => void {
  const navigation = useNavigation();
  return (params) => navigation.dispatch(StackActions.push('StatusPlayer', params));
}
