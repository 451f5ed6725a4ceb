// What the member has done to reels and posts since their lists were read, by the piece's path.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActionOutput } from '@domain/api';
import type { Engagement } from '@domain/engagement/piece';
import type { Result } from '@domain/result';
import type { Instant } from '@domain/time';

export type PiecePreview = ActionOutput<'engagement.preview'>;

/** A list that was read after `until` knows of it by itself. */
interface Change<Value> {
  value: Value;
  until: Instant;
}

export interface EngagementState {
  likes: Record<string, Change<boolean>>;
  commentCounts: Record<string, Change<number>>;
  /** Each text has its own id, so sending it twice adds it once. */
  commentDrafts: Record<string, { id: string; text: string }>;
  previews: Record<string, Result<PiecePreview>>;
}

export function createEngagementStore(): StoreApi<EngagementState> {
  return createStore<EngagementState>(() => ({
    likes: {},
    commentCounts: {},
    commentDrafts: {},
    previews: {},
  }));
}

export function latestEngagement(
  listed: Engagement,
  changes: { like?: Change<boolean>; commentCount?: Change<number> },
): Engagement {
  const { totals, readAt } = listed;
  const latest = <Value>(change: Change<Value> | undefined, asListed: Value): Value =>
    change && change.until >= readAt ? change.value : asListed;

  const isLiked = latest(changes.like, listed.isLiked);
  const likeCount = Math.max(0, totals.likeCount + Number(isLiked) - Number(listed.isLiked));
  const commentCount = latest(changes.commentCount, totals.commentCount);
  return { isLiked, readAt, totals: { ...totals, likeCount, commentCount } };
}
