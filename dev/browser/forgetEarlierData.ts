// Clears what the browser cached from a database that `--fresh` has since replaced.
const KEY = 'dev/dataId';

export function forgetEarlierData(dataId: string | undefined): void {
  if (!dataId) return;
  for (const storage of [localStorage, sessionStorage]) {
    if (storage.getItem(KEY) !== dataId) storage.clear();
    storage.setItem(KEY, dataId);
  }
}
