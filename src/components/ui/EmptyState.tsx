// What a screen shows when it has nothing, or could not get it: why, and the next step.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import type { IconName } from '@/types/icon';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  help: string;
  action?: { label: string; onPress(): void; isBusy?: boolean };
}

export function EmptyState({ icon, title, help, action, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} />
      <Text variant="barTitle" align="center" role="heading">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {help}
      </Text>
      {action && <Pill isBlue {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.formGutter,
    paddingVertical: SPACE.betweenRows,
  },
});
