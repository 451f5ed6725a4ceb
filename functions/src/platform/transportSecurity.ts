// Credentials and codes travel encrypted, unless they never leave the machine.
import { z } from 'zod';

export function isOwnMachine(hostname: string): boolean {
  return ['localhost', '127.0.0.1', '::1', '[::1]'].includes(hostname);
}

export const secureUrlSchema = z.url({ protocol: /^https?$/, abort: true }).refine((address) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || isOwnMachine(hostname);
}, 'Use an https address');
