import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
