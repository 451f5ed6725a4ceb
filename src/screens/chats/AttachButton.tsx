// The composer's "+", and the sheet of things that can be attached.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/locale';

export function AttachButton({ chatId }: { chatId: string }): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState<'tiles' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <>
      <IconButton icon="add" size={28} label={t('media.attach')} onPress={() => setOpen('tiles')} />
      {open === 'tiles' && (
        <Sheet title={t('media.attach')} onClose={close}>
          <View style={styles.tiles}></View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
