// Files that the app composes. The phone's own web view lays out a PDF, so it shapes Arabic script.
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '@/types/device';
import { pictureSheet } from '@/utils/pictureSheet';

const A4 = { width: 595, height: 842 };
// iOS ignores the margins of `@page`.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// The other app may read it after the share sheet has closed, so it stays until the next one.
function sharedFile(name: string): File {
  const folder = new Directory(Paths.cache, 'documents');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

export const phoneDocuments: Documents = {
  async shareAsFile(text, name) {
    const file = sharedFile(name);
    file.write(text);
    await shareAsync(file.uri);
  },
  async shareAsPdf(html, name) {
    const pdf = new File((await printToFileAsync({ html, ...A4, margins: MARGINS })).uri);
    await pdf.move(sharedFile(name));
    await shareAsync(pdf.uri);
  },
  async printPicture(uri) {
    // iOS's web view loads no local file.
    const html = pictureSheet(`data:image/png;base64,${await new File(uri).base64()}`);
    await printAsync({ html, ...A4, margins: MARGINS }).catch((error: { code?: string }) => {
      // That is how iOS says that the member closed the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
