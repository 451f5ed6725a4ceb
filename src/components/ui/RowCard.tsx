// One row of a list, as its own glass card.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { Glass } from './Glass';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowCardProps extends TouchableProps {
  leading: ReactNode;
  /** `leading` is a control of its own. Inside the row's, a screen reader could not reach it. */
  leadsWithLink?: boolean;
  /** Part of the row, such as a value or a chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that is pressed. */
  action?: ReactNode;
}

export function RowCard({
  leading,
  leadsWithLink,
  trailing,
  action,
  children,
  ...press
}: RowCardProps): ReactNode {
  const style = [styles.main, leadsWithLink && styles.afterLink];
  const content = (
    <>
      {!leadsWithLink && leading}
      <View style={styles.middle}>{children}</View>
      {trailing}
    </>
  );
  return (
    <Glass style={styles.card}>
      {leadsWithLink && <View style={styles.link}>{leading}</View>}
      {press.onPress ? (
        <Touchable {...press} style={style}>
          {content}
        </Touchable>
      ) : (
        <View testID={press.testID} style={style}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.besideAvatar,
    minHeight: 65,
    paddingStart: SPACE.listGutter,
    paddingEnd: SPACE.listGutter,
    paddingVertical: SPACE.betweenRows,
  },
  link: { paddingStart: SPACE.listGutter, paddingVertical: SPACE.betweenRows },
  afterLink: { paddingStart: SPACE.besideAvatar },
  middle: { flex: 1 },
  action: { paddingEnd: SPACE.betweenRows },
});
