// The way from any name or avatar to that person's profile.
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';

export function useOpenProfile(): (userId: string) => void {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  return (userId) => {
    const isOpen = name === 'Person' && isEqual(params, { userId });
    if (!isOpen) navigation.dispatch(StackActions.push('Person', { userId }));
  };
}
