// The way from any name or avatar to that person's profile.
import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenProfile(): (userId: string) => void {
  const navigation = useNavigation();
  return (userId) => navigation.dispatch(StackActions.push('Person', { userId }));
}
