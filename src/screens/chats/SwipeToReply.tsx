// Lets a message be pulled along the line to reply to it. Every row has one, so it is a plain
// responder, which costs nothing until it is touched.
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

const STARTS_AT = 16;
const REPLIES_AT = 56;
const STOPS_AT = 72;

export function SwipeToReply({
  onReply,
  children,
}: PropsWithChildren<{ onReply?(): void }>): ReactNode {
  const sign = useLocale().direction === 'rtl' ? -1 : 1;
  const origin = useRef({ pageX: 0, pageY: 0 });
  const [pulled, setPulled] = useState(0);
  const pullOf = ({ nativeEvent }: GestureResponderEvent): number =>
    sign * (nativeEvent.pageX - origin.current.pageX);

  return (
    <View
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        origin.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponder={(event) => {
        const drift = Math.abs(event.nativeEvent.pageY - origin.current.pageY);
        return onReply !== undefined && pullOf(event) > Math.max(STARTS_AT, 2 * drift);
      }}
      onResponderMove={(event) => setPulled(Math.min(Math.max(0, pullOf(event)), STOPS_AT))}
      onResponderRelease={(event) => {
        setPulled(0);
        if (pullOf(event) >= REPLIES_AT) onReply?.();
      }}
      onResponderTerminate={() => setPulled(0)}
    >
      {pulled > 0 && (
        <View style={[styles.hint, { opacity: pulled / STOPS_AT }]}>
          <Icon name="arrow-undo" />
        </View>
      )}
      <View style={pulled > 0 && { transform: [{ translateX: sign * pulled }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    start: SPACE.formGutter,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
