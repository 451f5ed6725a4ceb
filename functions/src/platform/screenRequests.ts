// Empties a request that Firebase's decoder would choke on, so that it gets the usual refusal.
import type { HttpsFunction } from 'firebase-functions/https';

// Three times the largest that the app sends, which is a status with a full drawing.
const MAX_BYTES = 256 * 1024;
const MAX_DEPTH = 32;

// The decoder throws on a "@type" that it does not know, and the app sends none.
function isPlain(value: unknown, depthLeft: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depthLeft === 0 || '@type' in value) return false;
  return Object.values(value).every((inner) => isPlain(inner, depthLeft - 1));
}

function isDecodable({ body, rawBody }: { body: unknown; rawBody?: Buffer }): boolean {
  return (rawBody?.length ?? 0) <= MAX_BYTES && isPlain(body, MAX_DEPTH);
}

/** A proxy, because the CLI reads how to deploy a function from its properties. */
export function screenRequests(callable: HttpsFunction): HttpsFunction {
  return new Proxy(callable, {
    apply(_callable, _this, [request, response]: Parameters<HttpsFunction>) {
      if (!isDecodable(request)) request.body = { data: null };
      return callable(request, response);
    },
  });
}
