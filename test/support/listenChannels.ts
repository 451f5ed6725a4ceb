// The emulator keeps the listeners of a page that has gone, and reruns them at every write. This
// hangs up for such a page, as the SDK does when it is given the time.
import { noop } from 'es-toolkit';

export function hangUpWhenGone(page) {
  const farewells = new Set();
  const hangUp = () => {
    for (const url of farewells) fetch(url).catch(noop);
    farewells.clear();
  };

  page.on('close', hangUp).on('domcontentloaded', hangUp);
  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const SID = searchParams.get('SID');
    if (SID && pathname.endsWith('/Listen/channel'))
      farewells.add(
        `${origin}${pathname}?${new URLSearchParams({ VER: '8', SID, RID: '0', TYPE: 'terminate' })}`,
      );
  });
}
