// A label with its value opposite, as on a receipt.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import type { ReceiptDetail } from '@/i18n/describeReceipt';
import { ProfileLink } from '../people/ProfileLink';
import { Text } from '../ui/Text';

export function Detail({ label, lines, userId }: ReceiptDetail): ReactNode {
  const value = lines.map((line, position) => (
    <Text key={position} variant={position === 0 ? 'title' : 'subtitle'} align="end" selectable>
      {line}
    </Text>
  ));
  return (
    <View testID="detail" style={styles.detail}>
      <Text tone="secondary">{label}</Text>
      {userId ? (
        <ProfileLink userId={userId} style={styles.value}>
          {value}
        </ProfileLink>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit takes the next line, so that an amount is never split.
  detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.listGutter },
  value: { flexGrow: 1, maxWidth: '100%' },
});
