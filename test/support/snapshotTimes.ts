// The emulator may close a snapshot before it has told of an earlier commit, which Firestore never
// does. The SDK then holds a document to be missing as of that snapshot, and ignores its creation.

/** Runs in the page. Dates each document on a listen channel after the last snapshot. */
export function dateNewsAfterSnapshots() {
  const TIME = /("(readTime|updateTime)":\s*")([^"]+\.)(\d+)Z/g;
  const { fetch } = globalThis;
  let earliest = '';

  // The channel has said how long each message is, so a time keeps its length.
  function redate(whole, opening, field, seconds, fraction) {
    const time = seconds + fraction;
    if (field === 'updateTime')
      return time < earliest && time.length === earliest.length ? `${opening}${earliest}Z` : whole;
    const micros = Math.min(Number(fraction.padEnd(6, '0')) + 1, 999_999);
    const justAfter = seconds + String(micros).padStart(6, '0');
    if (justAfter > earliest) earliest = justAfter;
    return whole;
  }

  globalThis.fetch = async (...request) => {
    const reply = await fetch(...request);
    if (!reply.url.includes('/Listen/channel')) return reply;
    const redating = new TransformStream({
      transform: (text, stream) => stream.enqueue(text.replace(TIME, redate)),
    });
    const text = reply.body.pipeThrough(new TextDecoderStream()).pipeThrough(redating);
    return new Response(text.pipeThrough(new TextEncoderStream()), reply);
  };
}
