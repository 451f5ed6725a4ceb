// A press on the tab whose screen is already on show.
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabRoutes } from '@/types/routes';

export function useOnTabPress(onPress: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const press = useEffectEvent(onPress);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && press()),
    [navigation],
  );
}
