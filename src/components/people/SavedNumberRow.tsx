// Someone from the phone's address book in a list.
import type { ReactNode } from 'react';
import { leftToRight } from '@/i18n/bidi';
import { Avatar } from '../ui/Avatar';
import { RowCard, type RowCardProps } from '../ui/RowCard';
import { Text } from '../ui/Text';

interface Props extends Omit<RowCardProps, 'leading'> {
  name: string;
  number: string;
}

export function SavedNumberRow({ name, number, ...row }: Props): ReactNode {
  return (
    <RowCard {...row} leading={<Avatar id={number} name={name} size={44} />}>
      <Text variant="title" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="subtitle" tone="secondary">
        {leftToRight(number)}
      </Text>
    </RowCard>
  );
}
