// Between a person and the member's chat with them.
import { useNavigation } from '@react-navigation/native';
import { directChatId, peerOf } from '@domain/chats/conversation';
import { useMember } from '@/context/services';

export function usePeerId(chatId: string): string {
  return peerOf(chatId, useMember().userId);
}

/** Going back from the chat leads to the chats list, not to where the person was picked. */
export function useOpenChatWith(): (personId: string) => void {
  const navigation = useNavigation();
  const { userId } = useMember();
  return (personId) => {
    navigation.navigate('Home', { screen: 'Chats' }, { pop: true });
    navigation.navigate('Conversation', { chatId: directChatId(userId, personId) });
  };
}
