// A PIN's hash is slow by design, and always the same for one member.
import crypto from 'node:crypto';

/** Has this process work each hash out only once, until the returned function is called. */
export function rememberScrypt() {
  const { scrypt } = crypto;
  const hashes = new Map();
  crypto.scrypt = (secret, salt, bytes, cost, done) => {
    const key = `${secret} ${salt}`;
    if (hashes.has(key)) return setImmediate(done, null, hashes.get(key));
    scrypt(secret, salt, bytes, cost, (error, hash) => {
      if (hash) hashes.set(key, hash);
      done(error, hash);
    });
  };
  return () => void (crypto.scrypt = scrypt);
}
