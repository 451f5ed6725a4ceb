// The kinds of target whose copy needs more than its words and files to be judged.
import type { ComponentType } from 'react';
import type { TargetType } from '@domain/moderation/report';
import { MessageExhibit } from './MessageExhibit';
import { PaymentExhibit } from './PaymentExhibit';
import type { ExhibitProps } from './PlainExhibit';
import { StatusExhibit } from './StatusExhibit';

export const EXHIBIT_VIEWS: Partial<Record<TargetType, ComponentType<ExhibitProps>>> = {
  message: MessageExhibit,
  payment: PaymentExhibit,
  status: StatusExhibit,
};
