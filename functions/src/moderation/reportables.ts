// Everything that can be reported. The type fails when a kind of target has no row.
import type { TargetType } from '@domain/moderation/report';
import { reportableMessage } from '../chats/reportableMessage';
import { reportableComment } from '../engagement/reportableComment';
import { reportableGroup } from '../groups/reportableGroup';
import { reportableUser } from '../people/reportableUser';
import { reportablePost } from '../posts/reportablePost';
import { reportableReel } from '../reels/reportableReel';
import { reportableStatus } from '../statuses/reportableStatus';
import type { Reportable } from './reportable';

const REPORTABLES: { [Type in TargetType]: Reportable<Type> } = {
  comment: reportableComment,
  group: reportableGroup,
  message: reportableMessage,
  post: reportablePost,
  status: reportableStatus,
  reel: reportableReel,
  user: reportableUser,
};

export function reportableOf<Type extends TargetType>(type: Type): Reportable<Type> {
  return REPORTABLES[type];
}
