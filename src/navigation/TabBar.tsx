// The capsule of five tabs.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewStatusDot } from '@/components/statuses/NewStatusDot';
import { Blue } from '@/components/ui/Blue';
import { CountBadge } from '@/components/ui/CountBadge';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE, TAB_BAR_HEIGHT } from '@/config/metrics';
import { SHADOWS, FULL_SCREEN_PALETTE } from '@/config/palette';
import { PaletteContext, usePalette } from '@/config/paletteContext';
import { useUnreadChatCount } from '@/hooks/chats/useChatList';
import { useLocale } from '@/i18n/locale';
import type { TabRoutes } from '@/types/routes';

const TABS = {
  Chats: { icon: 'chatbubble', label: 'chats.tab' },
  Reels: { icon: 'play-circle', label: 'reels.tab' },
  Statuses: { icon: 'aperture', label: 'statuses.tab' },
  Wallet: { icon: 'wallet', label: 'wallet.tab' },
  Profile: { icon: 'person', label: 'account.tab' },
} as const satisfies Record<keyof TabRoutes, object>;

interface TabProps {
  name: keyof TabRoutes;
  isCurrent: boolean;
  onPress(): void;
}

function UnreadChatsBadge(): ReactNode {
  return <CountBadge count={useUnreadChatCount()} colour="tabBadge" style={styles.badge} />;
}

function Tab({ name, isCurrent, onPress }: TabProps): ReactNode {
  const { t } = useLocale();
  const { icon, label } = TABS[name];
  const Tile = isCurrent ? Blue : View;
  return (
    <Touchable role="tab" aria-selected={isCurrent} onPress={onPress} style={styles.tab}>
      <View>
        <Tile style={[styles.tile, isCurrent && styles.current]}>
          <Icon
            name={isCurrent ? icon : `${icon}-outline`}
            size={22}
            tone={isCurrent ? 'onBlue' : 'secondary'}
          />
        </Tile>
        {name === 'Chats' && <UnreadChatsBadge />}
        {name === 'Statuses' && <NewStatusDot />}
      </View>
      <Text
        variant={isCurrent ? 'badge' : 'caption'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(label)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const isOverReels = state.routes[state.index]?.name === 'Reels';
  // Glass alone fades into the foot of the backdrop, so the bar takes the colour of its top.
  const fill = !isOverReels && { backgroundColor: palette.backdrop[0], boxShadow: SHADOWS.bubble };

  return (
    <PaletteContext value={isOverReels ? FULL_SCREEN_PALETTE : palette}>
      <Glass role="tablist" style={[styles.bar, fill, { bottom: insets.bottom + SPACE.snug }]}>
        {state.routes.map(({ key, name }, position) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            isCurrent={position === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </Glass>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: SPACE.formGutter,
    end: SPACE.formGutter,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.round,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  tile: {
    width: 46,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.field,
  },
  current: { boxShadow: SHADOWS.button },
  badge: { position: 'absolute', top: -4, end: -8 },
});
