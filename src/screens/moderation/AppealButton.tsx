// An author's one appeal against a decision.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isBlank } from '@domain/text';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

/** The words are held here, so that closing the sheet does not lose them. */
export function AppealButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const [words, setWords] = useState('');
  const close = (): void => setOpen(false);
  const appeal = useAction(useRequest('moderation.appeal'), { success: close });
  return (
    <>
      <Button look="secondary" label={t('sanctions.appeal')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('sanctions.appeal')} layout="form" onClose={close}>
          <Text tone="secondary">{t('sanctions.appealHelp')}</Text>
          <Field
            multiline
            style={styles.words}
            label={t('sanctions.why')}
            value={words}
            error={appeal.error}
            onChangeText={setWords}
          />
          <Button
            label={appeal.buttonLabel(t('sanctions.send'))}
            isBusy={appeal.isBusy}
            disabled={isBlank(words)}
            onPress={() => appeal.run({ caseId, words })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { height: 120, textAlignVertical: 'top' },
});
