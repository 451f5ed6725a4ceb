// One row of a list, as its own glass card.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { Glass } from './Glass';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowCardProps extends TouchableProps {
  leading: ReactNode;
  /** Part of the row, such as a value or a chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that is pressed. */
  action?: ReactNode;
}

export function RowCard({
  leading,
  trailing,
  action,
  children,
  ...press
}: RowCardProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.middle}>{children}</View>
      {trailing}
    </>
  );
  return (
    <Glass style={styles.card}>
      {press.onPress ? (
        <Touchable {...press} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.besideAvatar,
    minHeight: 65,
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: SPACE.betweenRows,
  },
  middle: { flex: 1 },
  action: { paddingEnd: SPACE.betweenRows },
});
