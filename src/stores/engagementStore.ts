// What the member has done to reels and posts since their lists were read, by the piece's path.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActionOutput } from '@domain/api';
import type { Engagement } from '@domain/engagement/piece';
import type { Result } from '@domain/result';

export type PiecePreview = ActionOutput<'engagement.preview'>;

export interface EngagementState {
  changed: Record<string, Engagement>;
  /** Each text has its own id, so sending it twice adds it once. */
  commentDrafts: Record<string, { id: string; text: string }>;
  previews: Record<string, Result<PiecePreview>>;
}

export function createEngagementStore(): StoreApi<EngagementState> {
  return createStore<EngagementState>(() => ({ changed: {}, commentDrafts: {}, previews: {} }));
}

export function latestEngagement(listed: Engagement, changed: Engagement | undefined): Engagement {
  return changed && changed.readAt >= listed.readAt ? changed : listed;
}
