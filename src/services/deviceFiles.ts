import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './files';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const deviceFiles: FileService = {
  openFile: async (uri) => new File(uri),
  async exportFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file outlives the call, because an Android app can read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType });
  },
  async deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
