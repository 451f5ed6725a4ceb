// Home and its five tabs. Each tab's code loads when it is first opened.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useIncomingShares } from '@/hooks/chats/useIncomingShares';
import { useAttention } from '@/hooks/notifications/useAttention';
import { useRefreshPeople } from '@/hooks/people/usePerson';
import { useMutationRefusals } from '@/hooks/useMutationRefusals';
import { ChatListScreen } from '@/screens/chats/ChatListScreen';
import { MyProfileScreen } from '@/screens/profiles/MyProfileScreen';
import { ReelFeedScreen } from '@/screens/reels/ReelFeedScreen';
import { StatusListScreen } from '@/screens/statuses/StatusListScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import type { TabRoutes } from '@/types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactNode {
  useAttention();
  useIncomingShares();
  useMutationRefusals();
  const refreshPeople = useRefreshPeople();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: refreshPeople, tabPress: refreshPeople }}
    >
      <Tabs.Screen name="Chats" getComponent={() => ChatListScreen} />
      <Tabs.Screen name="Reels" getComponent={() => ReelFeedScreen} />
      <Tabs.Screen name="Statuses" getComponent={() => StatusListScreen} />
      <Tabs.Screen name="Wallet" getComponent={() => WalletScreen} />
      <Tabs.Screen name="Profile" getComponent={() => MyProfileScreen} />
    </Tabs.Navigator>
  );
}
