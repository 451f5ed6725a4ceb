// Reports anything to the moderators, and can block its author too.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { REPORT_REASONS, type ReportReason } from '@domain/moderation/reason';
import type { ReportTarget } from '@domain/moderation/report';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { useReport } from '@/hooks/useReport';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Button } from './ui/Button';
import { ErrorLine } from './ui/ErrorLine';
import { Field } from './ui/Field';
import { PillChoice } from './ui/PillChoice';
import { SettingRow } from './ui/SettingRow';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

const PAYMENT_REASONS = ['fraud', 'other'] as const;

interface Props {
  target: ReportTarget;
  /** Null when there is nobody to block. */
  authorId: string | null;
  onClose(): void;
}

export function ReportSheet({ target, authorId, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const author = usePerson(authorId);
  const { isBlocked } = useEdge(authorId ?? '');
  const isPayment = target.type === 'payment';
  const [reason, setReason] = useState<ReportReason | null>(isPayment ? 'fraud' : null);
  const [alsoBlock, setAlsoBlock] = useState(false);
  const [words, setWords] = useState('');
  const report = useReport(onClose);

  return (
    <Sheet title={t('moderation.report')} layout="form" onClose={onClose}>
      <Text tone="secondary">{t(isPayment ? 'recourse.reportHelp' : 'moderation.help')}</Text>
      <PillChoice
        fillsRow
        label={t('moderation.reason')}
        options={isPayment ? PAYMENT_REASONS : REPORT_REASONS}
        chosen={reason}
        nameOf={(option) => t(`moderation.reasons.${option}`)}
        onChoose={setReason}
      />
      {isPayment && (
        <Field
          multiline
          style={styles.words}
          label={t('recourse.whatHappened')}
          value={words}
          onChangeText={setWords}
        />
      )}
      {author && (alsoBlock || !isBlocked) && (
        <SettingRow
          icon="ban-outline"
          label={t('moderation.alsoBlock', { name: isolate(author.displayName) })}
          isOn={alsoBlock}
          onPress={() => setAlsoBlock(!alsoBlock)}
        />
      )}
      <ErrorLine>{report.error}</ErrorLine>
      <Button
        look="destructive"
        label={report.buttonLabel(t('moderation.send'))}
        isBusy={report.isBusy}
        disabled={reason === null}
        onPress={() =>
          reason && report.run({ target, reason, alsoBlock, ...(isPayment && { words }) })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { height: 96, textAlignVertical: 'top' },
});
