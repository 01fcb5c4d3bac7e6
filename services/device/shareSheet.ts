import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../adapters';

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s]+/g;

export const shareSheet: FileSharing = {
  async shareCsv({ fileName, content }) {
    // The receiving app may read the file after the sheet has closed, so the system clears it.
    const file = new File(Paths.cache, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
