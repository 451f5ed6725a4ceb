// Dropping files or text on the page stands in for a phone's share sheet.
import { succeed } from '@domain/result';
import { unmeasuredFile } from '@/native/pickers';
import type { Device } from '@/types/device';

export const onDrop: Device['onShare'] = (listener) => {
  function share(event: DragEvent): void {
    event.preventDefault();
    const text = event.dataTransfer?.getData('text/plain') ?? '';
    const files = Array.from(event.dataTransfer?.files ?? [], (file) =>
      unmeasuredFile(URL.createObjectURL(file), file.name, file.type),
    );
    if (text || files.length > 0) listener(succeed({ text, files }));
  }

  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('dragover', (event) => event.preventDefault(), { signal });
  addEventListener('drop', share, { signal });
  return () => listening.abort();
};
