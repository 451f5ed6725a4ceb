// The picture of a checkbox or a radio button. The row around it is the control.
import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function CheckMark({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <Icon
      name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isOn ? 'link' : 'secondary'}
    />
  );
}
