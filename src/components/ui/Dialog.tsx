// Asks before something that is hard to undo. It is open for as long as it is mounted.
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren {
  title: string;
  help: string;
  confirmLabel: string;
  /** The question is whether to cancel something, so "Cancel" could be taken for yes. */
  isCancellation?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function Dialog(props: Props): ReactNode {
  const { title, help, confirmLabel, isBusy, onConfirm, onClose, children } = props;
  const { t } = useLocale();
  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <Backdrop style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Card title={title} help={help}>
            {children}
            <Button look="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
            <Button
              look="secondary"
              label={t(props.isCancellation ? 'common.keep' : 'common.cancel')}
              onPress={onClose}
            />
          </Card>
        </ScrollView>
      </Backdrop>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: SPACE.formGutter, borderRadius: CORNER.card },
});
