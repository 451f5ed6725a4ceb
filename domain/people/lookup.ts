// What someone typed to find a person: a mobile number or a username.
import { parseUsername } from '../account/profile';
import { succeed, type Result } from '../result';
import { parseMobileNumber } from './phone';

export interface Lookup {
  by: 'phone' | 'username';
  value: string;
}

// A number wins, so nobody intercepts payments by taking another's number as their username.
export function parseLookup(typed: string): Result<Lookup> {
  const phone = parseMobileNumber(typed);
  if (phone.ok) return succeed({ by: 'phone', value: phone.value });
  const username = parseUsername(typed);
  return username.ok ? succeed({ by: 'username', value: username.value }) : username;
}
