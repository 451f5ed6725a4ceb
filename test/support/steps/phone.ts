// What the phone around the app does, as a browser stands in for it.

/** Shares a text, or files of `{ name, mimeType, buffer }`, from another app. */
export function shareInto({ page }, { text = '', files = [] }) {
  const plain = files.map(({ buffer, ...file }) => ({ ...file, bytes: [...buffer] }));
  return page.evaluate(
    ([words, shared]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.setData('text/plain', words);
      for (const { bytes, name, mimeType: type } of shared)
        dataTransfer.items.add(new File([Uint8Array.from(bytes)], name, { type }));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [text, plain],
  );
}

export async function resetPreferences(phone) {
  await phone.page.evaluate(() => localStorage.setItem('device/preferences', '{}'));
  await phone.restart();
}
