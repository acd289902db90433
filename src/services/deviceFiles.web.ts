import type { FileService } from './files';

/** Safari reads an object URL after the click that downloads it has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const deviceFiles: FileService = {
  openFile: async (uri) => (await fetch(uri)).blob(),
  async exportFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
  // A download leaves no copy in the site's storage.
  deleteExports: async () => {},
};
