// A large glass card, with an optional title and help line.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { Glass } from './Glass';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  help?: string;
}

export function Card({ title, help, children }: Props): ReactNode {
  return (
    <Glass style={styles.card}>
      {title !== undefined && (
        <View style={styles.head}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {help !== undefined && <Text tone="secondary">{help}</Text>}
        </View>
      )}
      {children}
    </Glass>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.tight },
  card: { borderRadius: CORNER.card, padding: SPACE.insideCard, gap: SPACE.listGutter },
});
