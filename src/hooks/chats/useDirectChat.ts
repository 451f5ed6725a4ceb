// Between a person and the member's chat with them.
import { useNavigation } from '@react-navigation/native';
import { directChatId, peerOf } from '@domain/chats/conversation';
import { useMember } from '@/context/services';

export function usePeerId(chatId: string): string {
  return peerOf(chatId, useMember().userId);
}

/** Going back from the chat leads to the chats list, not to where it was picked. */
export function useOpenChat(): (chatId: string) => void {
  const navigation = useNavigation();
  return (chatId) => {
    navigation.navigate('Home', { screen: 'Chats' }, { pop: true });
    navigation.navigate('Conversation', { chatId });
  };
}

export function useOpenChatWith(): (personId: string) => void {
  const openChat = useOpenChat();
  const { userId } = useMember();
  return (personId) => openChat(directChatId(userId, personId));
}
