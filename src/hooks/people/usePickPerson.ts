// Where picking a person leads.
import { useNavigation } from '@react-navigation/native';
import type { PickPurpose } from '@/types/routes';
import { useOpenChatWith } from '../chats/useDirectChat';
import { useOpenProfile } from './useOpenProfile';

export function usePickPerson(toDo: PickPurpose): (personId: string) => void {
  const navigation = useNavigation();
  return {
    chat: useOpenChatWith(),
    pay: (payeeId: string) => navigation.navigate('SendMoney', { payeeId }),
    visit: useOpenProfile(),
  }[toDo];
}
