// A sheet for choosing several of many: a search, rows with check marks, and one button.
import { xor } from 'es-toolkit/array';
import { Fragment, useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/locale';
import { Button } from './ui/Button';
import { CheckMark } from './ui/CheckMark';
import { ErrorLine } from './ui/ErrorLine';
import type { RowCardProps } from './ui/RowCard';
import { SearchField } from './ui/SearchField';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';
import { useScreenfulFirst } from './ui/useScreenfulFirst';

const ROWS_AT_ONCE = 30;

export type ChoiceRowProps = Omit<RowCardProps, 'leading'>;

interface Props {
  title: string;
  search: { label: string; value: string; onChangeText(text: string): void };
  ids: string[];
  chosenAtFirst?: string[];
  limit: { max: number; help: string };
  renderRow(id: string, row: ChoiceRowProps): ReactNode;
  whenEmpty: ReactNode;
  confirm: { label: string; isBusy?: boolean; error?: string | null; run(ids: string[]): void };
  onClose(): void;
  /** A dialog that opens over the sheet. */
  children?: ReactNode;
}

export function ChoiceSheet(props: Props): ReactNode {
  const { title, search, ids, chosenAtFirst = [], limit, renderRow, confirm, onClose } = props;
  const { t } = useLocale();
  const [chosenIds, setChosenIds] = useState(chosenAtFirst);
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE);
  const shownIds = useScreenfulFirst(ids.slice(0, shownCount));
  const isTooMany = chosenIds.length > limit.max;

  const footer = (
    <>
      <Text variant="label" tone="secondary" aria-live="polite">
        {t('groups.chosen', { number: chosenIds.length })}
      </Text>
      <ErrorLine>{isTooMany ? limit.help : confirm.error}</ErrorLine>
      <Button
        label={confirm.label}
        isBusy={confirm.isBusy}
        disabled={isTooMany || chosenIds.length + chosenAtFirst.length === 0}
        onPress={() => confirm.run(chosenIds)}
      />
    </>
  );

  return (
    <Sheet title={title} header={<SearchField {...search} />} footer={footer} onClose={onClose}>
      {ids.length === 0 && props.whenEmpty}
      {shownIds.map((id) => (
        <Fragment key={id}>
          {renderRow(id, {
            role: 'checkbox',
            'aria-checked': chosenIds.includes(id),
            trailing: <CheckMark isOn={chosenIds.includes(id)} />,
            onPress: () =>
              setChosenIds((chosen) =>
                limit.max === 1 && !chosen.includes(id) ? [id] : xor(chosen, [id]),
              ),
          })}
        </Fragment>
      ))}
      {ids.length > shownCount && (
        <Button
          look="link"
          label={t('groups.showMore')}
          onPress={() => setShownCount(shownCount + ROWS_AT_ONCE)}
        />
      )}
      {props.children}
    </Sheet>
  );
}
