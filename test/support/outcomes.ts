import { countBy } from 'es-toolkit';

/** Runs `count` requests at once and counts them by refusal, or as "ok". */
export async function outcomesAtOnce(count, request) {
  const results = await Promise.all(Array.from({ length: count }, (_, index) => request(index)));
  return countBy(results, (result) => result.reason ?? 'ok');
}
