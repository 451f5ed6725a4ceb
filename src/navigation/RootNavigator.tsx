// The one stack, whose screens depend on how far sign-in has come.
// With Metro's inline requires, `getComponent` keeps a screen's code from loading before its turn.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { usePalette } from '@/config/paletteContext';
import { useAuthState, type AuthState } from '@/hooks/account/useAuthState';
import { useLocale } from '@/i18n/locale';
import { AccountLoadingScreen } from '@/screens/account/AccountLoadingScreen';
import { AddressScreen } from '@/screens/account/AddressScreen';
import { CodeScreen } from '@/screens/account/CodeScreen';
import { DeletionScreen } from '@/screens/account/DeletionScreen';
import { DevicesScreen } from '@/screens/account/DevicesScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ForgotPinScreen } from '@/screens/account/ForgotPinScreen';
import { HelpScreen } from '@/screens/account/HelpScreen';
import { LookScreen } from '@/screens/account/LookScreen';
import { NewPinScreen } from '@/screens/account/NewPinScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SecureAccountScreen } from '@/screens/account/SecureAccountScreen';
import { SettingsMenuScreen } from '@/screens/account/SettingsMenuScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { ActivityScreen } from '@/screens/ActivityScreen';
import { AgentConsoleScreen } from '@/screens/agents/AgentConsoleScreen';
import { ServeMemberScreen } from '@/screens/agents/ServeMemberScreen';
import { BillListScreen } from '@/screens/chatMoney/BillListScreen';
import { BillScreen } from '@/screens/chatMoney/BillScreen';
import { CollectScreen } from '@/screens/chatMoney/CollectScreen';
import { EidiyaScreen } from '@/screens/chatMoney/EidiyaScreen';
import { NewEidiyaScreen } from '@/screens/chatMoney/NewEidiyaScreen';
import { RequestScreen } from '@/screens/chatMoney/RequestScreen';
import { ArchivedChatsScreen } from '@/screens/chats/ArchivedChatsScreen';
import { ChatInfoScreen } from '@/screens/chats/ChatInfoScreen';
import { ConversationScreen } from '@/screens/chats/ConversationScreen';
import { IncomingShareScreen } from '@/screens/chats/IncomingShareScreen';
import { SharedMediaScreen } from '@/screens/chats/SharedMediaScreen';
import { StarredScreen } from '@/screens/chats/StarredScreen';
import { DebtBookScreen } from '@/screens/debts/DebtBookScreen';
import { DebtPageScreen } from '@/screens/debts/DebtPageScreen';
import { MonthlyBillsScreen } from '@/screens/debts/MonthlyBillsScreen';
import { ChannelPreviewScreen } from '@/screens/groups/ChannelPreviewScreen';
import { EditGroupScreen } from '@/screens/groups/EditGroupScreen';
import { FindChannelsScreen } from '@/screens/groups/FindChannelsScreen';
import { GroupInfoScreen } from '@/screens/groups/GroupInfoScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { NewGroupScreen } from '@/screens/groups/NewGroupScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { MediaViewerScreen } from '@/screens/media/MediaViewerScreen';
import { PlacePickerScreen } from '@/screens/media/PlacePickerScreen';
import { PlaceScreen } from '@/screens/media/PlaceScreen';
import { SendFilesScreen } from '@/screens/media/SendFilesScreen';
import { StorageScreen } from '@/screens/media/StorageScreen';
import { CaseScreen } from '@/screens/moderation/CaseScreen';
import { ModeratorConsoleScreen } from '@/screens/moderation/ModeratorConsoleScreen';
import { SanctionsScreen } from '@/screens/moderation/SanctionsScreen';
import { AddressBookScreen } from '@/screens/people/AddressBookScreen';
import { BlockedListScreen } from '@/screens/people/BlockedListScreen';
import { ContactListScreen } from '@/screens/people/ContactListScreen';
import { LookupScreen } from '@/screens/people/LookupScreen';
import { NewPollScreen } from '@/screens/polls/NewPollScreen';
import { PostComposerScreen } from '@/screens/posts/composer/PostComposerScreen';
import { EditCaptionScreen } from '@/screens/posts/EditCaptionScreen';
import { PostPhotosScreen } from '@/screens/posts/PostPhotosScreen';
import { PostScreen } from '@/screens/posts/PostScreen';
import { FollowListScreen } from '@/screens/profiles/FollowListScreen';
import { PersonScreen } from '@/screens/profiles/PersonScreen';
import { ProfileQrScreen } from '@/screens/profiles/ProfileQrScreen';
import { ReelComposerScreen } from '@/screens/reels/composer/ReelComposerScreen';
import { ExploreScreen } from '@/screens/reels/ExploreScreen';
import { HashtagScreen } from '@/screens/reels/HashtagScreen';
import { HiddenAccountsScreen } from '@/screens/reels/HiddenAccountsScreen';
import { ReelScreen } from '@/screens/reels/ReelScreen';
import { SavedScreen } from '@/screens/reels/SavedScreen';
import { SoundScreen } from '@/screens/reels/SoundScreen';
import { StatementScreen } from '@/screens/statement/StatementScreen';
import { CloseFriendsScreen } from '@/screens/statuses/CloseFriendsScreen';
import { StatusEditorScreen } from '@/screens/statuses/editor/StatusEditorScreen';
import { StatusPlayerScreen } from '@/screens/statuses/player/StatusPlayerScreen';
import { NewSulfaScreen } from '@/screens/sulfa/NewSulfaScreen';
import { SulfaScreen } from '@/screens/sulfa/SulfaScreen';
import { PosterScreen } from '@/screens/till/PosterScreen';
import { TillScreen } from '@/screens/till/TillScreen';
import { LimitsScreen } from '@/screens/wallet/LimitsScreen';
import { MoneyToolsScreen } from '@/screens/wallet/MoneyToolsScreen';
import { PaymentScreen } from '@/screens/wallet/PaymentScreen';
import { ReceiptScreen } from '@/screens/wallet/ReceiptScreen';
import { ScanScreen } from '@/screens/wallet/ScanScreen';
import { SendMoneyScreen } from '@/screens/wallet/SendMoneyScreen';
import { TopUpScreen } from '@/screens/wallet/TopUpScreen';
import { WithdrawalScreen } from '@/screens/wallet/WithdrawalScreen';
import { WithdrawScreen } from '@/screens/wallet/WithdrawScreen';
import type { Routes } from '@/types/routes';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<Routes>();

// From iOS 26 a swipe anywhere goes back, which would take swipe-to-reply out of the chat.
const EVERY_SCREEN = { headerShown: false, fullScreenGestureEnabled: false };
// The chat stays laid out beneath, so it keeps its place and can scroll to what is sent from here.
const OVER_THE_CHAT = { presentation: 'containedTransparentModal', animation: 'fade' } as const;
// A stroke or a swipe there must not be taken for iOS's swipe back.
const OWNS_EVERY_TOUCH = { animation: 'fade', gestureEnabled: false } as const;

const SCREENS: Record<AuthState, ReactNode> = {
  'signed-out': (
    <>
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="Code" getComponent={() => CodeScreen} />
    </>
  ),
  loading: <Stack.Screen name="AccountLoading" getComponent={() => AccountLoadingScreen} />,
  'profile-setup': <Stack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />,
  member: (
    <>
      <Stack.Screen name="Home" getComponent={() => HomeTabs} />

      <Stack.Screen name="Address" getComponent={() => AddressScreen} />
      <Stack.Screen name="Deletion" getComponent={() => DeletionScreen} />
      <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
      <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Stack.Screen name="ForgotPin" getComponent={() => ForgotPinScreen} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
      <Stack.Screen name="Look" getComponent={() => LookScreen} />
      <Stack.Screen name="NewPin" getComponent={() => NewPinScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="SecureAccount" getComponent={() => SecureAccountScreen} />
      <Stack.Screen name="SettingsMenu" getComponent={() => SettingsMenuScreen} />
      <Stack.Screen name="Storage" getComponent={() => StorageScreen} />

      <Stack.Screen name="AddressBook" getComponent={() => AddressBookScreen} />
      <Stack.Screen name="BlockedList" getComponent={() => BlockedListScreen} />
      <Stack.Screen name="ContactList" getComponent={() => ContactListScreen} />
      <Stack.Screen name="FollowList" getComponent={() => FollowListScreen} />
      <Stack.Screen name="Lookup" getComponent={() => LookupScreen} />
      <Stack.Screen name="Person" getComponent={() => PersonScreen} />
      <Stack.Screen name="ProfileQr" getComponent={() => ProfileQrScreen} />

      <Stack.Screen name="Conversation" getComponent={() => ConversationScreen} />
      <Stack.Screen name="ArchivedChats" getComponent={() => ArchivedChatsScreen} />
      <Stack.Screen name="ChatInfo" getComponent={() => ChatInfoScreen} />
      <Stack.Screen name="IncomingShare" getComponent={() => IncomingShareScreen} />
      <Stack.Screen name="SharedMedia" getComponent={() => SharedMediaScreen} />
      <Stack.Screen name="Starred" getComponent={() => StarredScreen} />

      <Stack.Screen name="EditGroup" getComponent={() => EditGroupScreen} />
      <Stack.Screen name="ChannelPreview" getComponent={() => ChannelPreviewScreen} />
      <Stack.Screen name="FindChannels" getComponent={() => FindChannelsScreen} />
      <Stack.Screen name="GroupInfo" getComponent={() => GroupInfoScreen} />
      <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
      <Stack.Screen name="NewGroup" getComponent={() => NewGroupScreen} />
      <Stack.Screen name="NewPoll" getComponent={() => NewPollScreen} />

      <Stack.Group screenOptions={OVER_THE_CHAT}>
        <Stack.Screen name="MediaViewer" getComponent={() => MediaViewerScreen} />
        <Stack.Screen name="Place" getComponent={() => PlaceScreen} />
        <Stack.Screen name="PlacePicker" getComponent={() => PlacePickerScreen} />
        <Stack.Screen name="SendFiles" getComponent={() => SendFilesScreen} />
      </Stack.Group>

      <Stack.Screen name="CloseFriends" getComponent={() => CloseFriendsScreen} />
      <Stack.Group screenOptions={OWNS_EVERY_TOUCH}>
        <Stack.Screen name="StatusEditor" getComponent={() => StatusEditorScreen} />
        <Stack.Screen name="StatusPlayer" getComponent={() => StatusPlayerScreen} />
      </Stack.Group>

      <Stack.Screen name="EditCaption" getComponent={() => EditCaptionScreen} />
      <Stack.Screen name="Post" getComponent={() => PostScreen} />
      <Stack.Screen name="PostComposer" getComponent={() => PostComposerScreen} />

      <Stack.Screen name="Explore" getComponent={() => ExploreScreen} />
      <Stack.Screen name="Hashtag" getComponent={() => HashtagScreen} />
      <Stack.Screen name="Insights" getComponent={() => InsightsScreen} />
      <Stack.Screen name="PostPhotos" getComponent={() => PostPhotosScreen} />
      <Stack.Screen name="Saved" getComponent={() => SavedScreen} />
      <Stack.Screen name="HiddenAccounts" getComponent={() => HiddenAccountsScreen} />
      <Stack.Screen name="Reel" getComponent={() => ReelScreen} />
      <Stack.Screen name="ReelComposer" getComponent={() => ReelComposerScreen} />
      <Stack.Screen name="Sound" getComponent={() => SoundScreen} />

      <Stack.Screen name="Payment" getComponent={() => PaymentScreen} />
      <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
      <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
      <Stack.Screen name="SendMoney" getComponent={() => SendMoneyScreen} />
      <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
      <Stack.Screen name="TopUp" getComponent={() => TopUpScreen} />
      <Stack.Screen name="Withdraw" getComponent={() => WithdrawScreen} />
      <Stack.Screen name="Withdrawal" getComponent={() => WithdrawalScreen} />

      <Stack.Screen name="Bill" getComponent={() => BillScreen} />
      <Stack.Screen name="BillList" getComponent={() => BillListScreen} />
      <Stack.Screen name="Collect" getComponent={() => CollectScreen} />
      <Stack.Screen name="Eidiya" getComponent={() => EidiyaScreen} />
      <Stack.Screen name="NewEidiya" getComponent={() => NewEidiyaScreen} />
      <Stack.Screen name="Request" getComponent={() => RequestScreen} />

      <Stack.Screen name="DebtBook" getComponent={() => DebtBookScreen} />
      <Stack.Screen name="DebtPage" getComponent={() => DebtPageScreen} />
      <Stack.Screen name="MoneyTools" getComponent={() => MoneyToolsScreen} />
      <Stack.Screen name="MonthlyBills" getComponent={() => MonthlyBillsScreen} />
      <Stack.Screen name="NewSulfa" getComponent={() => NewSulfaScreen} />
      <Stack.Screen name="Poster" getComponent={() => PosterScreen} />
      <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
      <Stack.Screen name="Sulfa" getComponent={() => SulfaScreen} />
      <Stack.Screen name="Till" getComponent={() => TillScreen} />

      <Stack.Screen name="AgentConsole" getComponent={() => AgentConsoleScreen} />
      <Stack.Screen name="ServeMember" getComponent={() => ServeMemberScreen} />

      <Stack.Screen name="Case" getComponent={() => CaseScreen} />
      <Stack.Screen name="Sanctions" getComponent={() => SanctionsScreen} />
      <Stack.Screen name="ModeratorConsole" getComponent={() => ModeratorConsoleScreen} />

      <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
    </>
  ),
};

export function RootNavigator(): ReactNode {
  const { authState, userId } = useAuthState();
  const { direction } = useLocale();
  const { scheme } = usePalette();
  return (
    // Keyed by member, so that no screen or its state outlives a sign-out.
    <NavigationContainer
      key={userId}
      direction={direction}
      theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={EVERY_SCREEN}>{SCREENS[authState]}</Stack.Navigator>
    </NavigationContainer>
  );
}
