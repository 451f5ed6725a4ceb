// One of the five tabs: a large title, its buttons, and room for the tab bar.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TAB_BAR_HEIGHT } from '@/config/metrics';
import { DeletionNotice } from './account/DeletionNotice';
import { PinResetNotice } from './account/PinResetNotice';
import { SecurityNotice } from './account/SecurityNotice';
import { SuspensionNotice } from './account/SuspensionNotice';
import { Page } from './ui/Page';
import { Text } from './ui/Text';
import { PaymentNotice } from './wallet/PaymentNotice';

interface Props extends PropsWithChildren {
  title: string;
  isWordmark?: boolean;
  buttons?: ReactNode;
}

export function TabPage({ title, isWordmark, buttons, children }: Props): ReactNode {
  return (
    <Page footRoom={TAB_BAR_HEIGHT + SPACE.besideAvatar}>
      <View style={styles.header}>
        <Text variant={isWordmark ? 'wordmark' : 'tabTitle'} role="heading" style={styles.title}>
          {title}
        </Text>
        {buttons}
      </View>
      <SuspensionNotice isInset />
      <DeletionNotice />
      <PinResetNotice />
      <SecurityNotice />
      <PaymentNotice isInset />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingTop: SPACE.snug,
    paddingStart: SPACE.formGutter,
    paddingEnd: SPACE.listGutter,
  },
  title: { flex: 1 },
});
