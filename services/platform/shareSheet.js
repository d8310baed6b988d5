import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function createShareSheet() {
  // Shared files hold account data. They are deleted at the next launch, because the receiving app
  // can still be reading one when shareAsync resolves.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();

  return {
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
