// Everything that can be reported. The type fails when a kind of target has no row.
import type { TargetType } from '@domain/moderation/report';
import { reportableMessage } from './reportables/message';
import { reportableComment } from './reportables/comment';
import { reportableGroup } from './reportables/group';
import { reportableUser } from './reportables/user';
import { reportablePayment } from './reportables/payment';
import { reportablePost } from './reportables/post';
import { reportableReel } from './reportables/reel';
import { reportableStatus } from './reportables/status';
import type { Reportable } from './reportable';

const REPORTABLES: { [Type in TargetType]: Reportable<Type> } = {
  comment: reportableComment,
  group: reportableGroup,
  message: reportableMessage,
  payment: reportablePayment,
  post: reportablePost,
  status: reportableStatus,
  reel: reportableReel,
  user: reportableUser,
};

export function reportableOf<Type extends TargetType>(type: Type): Reportable<Type> {
  return REPORTABLES[type];
}
