// A browser saves a file, and makes a PDF through its print dialog.
import type { Documents } from '@/types/device';
import { pictureSheet } from '@/utils/pictureSheet';
import { browserFiles } from './browserFiles';

const FRAME_ID = 'printed';

async function print(srcdoc: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    hidden: true,
    srcdoc,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserDocuments: Documents = {
  async shareAsFile(text, name) {
    const uri = URL.createObjectURL(new Blob([text]));
    await browserFiles.share(uri, name);
    URL.revokeObjectURL(uri);
  },
  shareAsPdf: print,
  printPicture: (uri) => print(pictureSheet(uri)),
};
