// The grids of a profile, in the order of their pills.
import type { ComponentType, ReactElement } from 'react';
import { OwnPostsGrid, TaggedPostsGrid } from '../posts/PostGrid';
import { ProfileReels } from '../reels/ProfileReels';

export interface SectionProps {
  userId: string;
  /** The top of the profile, which scrolls with the grid. */
  header: ReactElement;
}

export const SECTION_NAMES = ['posts', 'reels', 'tagged'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTIONS: Record<SectionName, ComponentType<SectionProps>> = {
  posts: OwnPostsGrid,
  reels: ProfileReels,
  tagged: TaggedPostsGrid,
};
