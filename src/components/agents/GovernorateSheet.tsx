// Picks one of the 19 governorates.
import type { ReactNode } from 'react';
import { GOVERNORATE_IDS, GOVERNORATES, type GovernorateId } from '@domain/agents/governorates';
import { useLocale } from '@/i18n/locale';
import { PillChoice } from '../ui/PillChoice';
import { Sheet } from '../ui/Sheet';

interface Props {
  chosen: GovernorateId;
  onChoose(governorate: GovernorateId): void;
  onClose(): void;
}

export function GovernorateSheet({ chosen, onChoose, onClose }: Props): ReactNode {
  const { t, language } = useLocale();
  const nameOf = (id: GovernorateId): string => GOVERNORATES[id].names[language];
  return (
    <Sheet title={t('agents.chooseGovernorate')} layout="form" onClose={onClose}>
      <PillChoice
        fillsRow
        label={t('agents.governorate')}
        options={[...GOVERNORATE_IDS].sort((one, other) =>
          nameOf(one).localeCompare(nameOf(other)),
        )}
        chosen={chosen}
        nameOf={nameOf}
        onChoose={(governorate) => {
          onChoose(governorate);
          onClose();
        }}
      />
    </Sheet>
  );
}
