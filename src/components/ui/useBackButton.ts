// Gives Android's back button to something open within a screen, such as a search or a toolbar.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackButton(close: () => void, isOpen = true): void {
  const navigation = useNavigation();
  const takesPress = useEffectEvent(() => {
    const isInFront = navigation.isFocused();
    if (isInFront) close();
    return isInFront;
  });

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => takesPress());
    return () => listening.remove();
  }, [isOpen]);
}
