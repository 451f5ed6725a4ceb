// A row of a menu: an icon tile, a label, and a switch, a value or a chevron.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER } from '@/config/metrics';
import type { IconName } from '@/types/icon';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { RowCard } from './RowCard';
import { Spinner } from './Spinner';
import { SwitchTrack } from './SwitchTrack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  isBusy?: boolean;
  isDanger?: boolean;
  onPress?(): void;
}

function Trailing({ isBusy, isOn, isDanger, onPress }: Props): ReactNode {
  if (isBusy) return <Spinner />;
  if (isOn !== undefined) return <SwitchTrack isOn={isOn} />;
  return onPress && !isDanger ? <Icon name="chevron-forward" size={18} tone="secondary" /> : null;
}

export function SettingRow(props: Props): ReactNode {
  const { icon, label, detail, isOn, isDanger, onPress } = props;
  return (
    <RowCard
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress && (() => onPress())}
      leading={
        <Glass style={styles.tile}>
          <Icon name={icon} tone={isDanger ? 'danger' : 'link'} />
        </Glass>
      }
      trailing={<Trailing {...props} />}
    >
      <Text variant="title" tone={isDanger ? 'danger' : 'text'}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="subtitle" tone="secondary">
          {detail}
        </Text>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: CORNER.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
