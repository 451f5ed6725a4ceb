// A person named in a sentence, with the username that tells them from a namesake.
import type { Profile } from '@domain/account/profile';
import { handleOf, isolate } from './bidi';

export function nameAndHandle(person: Profile | undefined): string {
  if (!person) return '…';
  const name = isolate(person.displayName);
  return person.username ? `${name} (${handleOf(person.username)})` : name;
}
