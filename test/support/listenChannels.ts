// The emulator keeps the listeners of a page that has gone, and reruns them at every write. This
// hangs up for such a page, as the SDK does when it is given the time.

/** Returns a function to call once the page has been closed. */
export function hangUpWhenGone(page) {
  const endReasons = new Set();
  function hangUp() {
    const sending = [...endReasons].map((url) => fetch(url));
    endReasons.clear();
    return Promise.allSettled(sending);
  }

  page.on('domcontentloaded', hangUp);
  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const SID = searchParams.get('SID');
    if (SID && pathname.endsWith('/Listen/channel'))
      endReasons.add(
        `${origin}${pathname}?${new URLSearchParams({ VER: '8', SID, RID: '0', TYPE: 'terminate' })}`,
      );
  });
  return hangUp;
}
