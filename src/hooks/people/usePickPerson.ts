// Where picking a person leads.
import { useNavigation } from '@react-navigation/native';
import type { PickPurpose } from '@/types/routes';
import { useOpenChatWith } from '../chats/useDirectChat';

export function usePickPerson(toDo: PickPurpose): (personId: string) => void {
  const navigation = useNavigation();
  const openChatWith = useOpenChatWith();
  return toDo === 'chat'
    ? openChatWith
    : (payeeId) => navigation.navigate('SendMoney', { payeeId });
}
