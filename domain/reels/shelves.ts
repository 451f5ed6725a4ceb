// The lists that a ready reel stands in. One field holds them all, so two indexes serve every feed.
import { hashtagKeyOf, hashtagsOf } from './hashtags';
import type { Reel, Topic } from './reel';

export const shelf = {
  all: 'all',
  author: (userId: string) => `author:${userId}`,
  hashtag: (hashtag: string) => `hashtag:${hashtagKeyOf(hashtag)}`,
  sound: (soundId: string) => `sound:${soundId}`,
  topic: (topic: Topic) => `topic:${topic}`,
} as const;

/** What a reel is about: the shelves that a viewer can take an interest in. */
export function subjectsOf({ topics, caption }: Pick<Reel, 'caption' | 'topics'>): string[] {
  return [...new Set(topics.map(shelf.topic)), ...hashtagsOf(caption).map(shelf.hashtag)];
}

export function shelvesOf(reel: Reel): string[] {
  const bySound = reel.sound ? [shelf.sound(reel.sound.id)] : [];
  return [shelf.all, shelf.author(reel.authorId), ...bySound, ...subjectsOf(reel)];
}
