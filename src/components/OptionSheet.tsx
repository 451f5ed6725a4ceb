// A sheet for a setting with a few values. It closes once the server has the choice.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Result } from '@domain/result';
import { useAction } from '@/hooks/useAction';
import { CheckMark } from './ui/CheckMark';
import { ErrorLine } from './ui/ErrorLine';
import { RowCard } from './ui/RowCard';
import { Sheet } from './ui/Sheet';
import { Spinner } from './ui/Spinner';
import { Text } from './ui/Text';

interface Props<Option> extends PropsWithChildren {
  title: string;
  help: string;
  options: readonly Option[];
  chosen: NoInfer<Option> | null;
  nameOf(option: Option): string;
  save(option: NoInfer<Option>): Promise<Result>;
  onClose(): void;
}

export function OptionSheet<Option extends string | number | null>(
  props: Props<Option>,
): ReactNode {
  const { title, help, options, chosen, nameOf, save, onClose } = props;
  const [wanted, setWanted] = useState(chosen);
  const saving = useAction(
    (option: Option) => {
      setWanted(option);
      return save(option);
    },
    { success: onClose },
  );

  return (
    <Sheet title={title} layout="form" onClose={onClose}>
      <Text tone="secondary">{help}</Text>
      {options.map((option) => (
        <RowCard
          key={String(option)}
          role="radio"
          aria-checked={option === chosen}
          leading={<CheckMark isOn={option === chosen} />}
          trailing={saving.isBusy && option === wanted && <Spinner />}
          onPress={() => saving.run(option)}
        >
          <Text variant="title">{nameOf(option)}</Text>
        </RowCard>
      ))}
      <ErrorLine>{saving.error}</ErrorLine>
      {props.children}
    </Sheet>
  );
}
