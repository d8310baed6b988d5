import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function createShareSheet() {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  function deleteSharedFiles() {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  // Shared files hold account data. They stay until the next launch or sign-out, because the
  // receiving app can still be reading one when shareAsync resolves.
  deleteSharedFiles();

  return {
    deleteSharedFiles,

    async shareText(message) {
      await Share.share({ message });
    },

    async shareFile({ fileName, contents, mimeType }) {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(contents);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
