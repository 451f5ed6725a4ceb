// A person named in a sentence, with the username that tells them from a namesake.
import type { Person, Profile } from '@domain/account/profile';
import { handleOf, isolate } from './bidi';

/** What they call themselves, where the member has saved them under another name. */
export function otherNameOf({ displayName, profileName }: Person): string | undefined {
  return profileName === displayName ? undefined : profileName;
}

export function nameAndHandle(person: Profile | undefined): string {
  if (!person) return '…';
  const name = isolate(person.displayName);
  return person.username ? `${name} (${handleOf(person.username)})` : name;
}
