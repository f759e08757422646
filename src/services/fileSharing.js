import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#[\]{}^`]/g;

/**
 * Android's receiving app reads a shared file after `shareAsync` resolves, so the file is deleted
 * by the next share and not by its own.
 */
function prepareOutputFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const fileSharing = {
  async shareBytes({ bytes, fileName, mimeType }) {
    const outputFile = prepareOutputFile(fileName);
    outputFile.create();
    outputFile.write(bytes);
    await shareAsync(outputFile.uri, { mimeType });
  },

  async shareFile({ uri, fileName, mimeType }) {
    const outputFile = prepareOutputFile(fileName);
    await new File(uri).copy(outputFile);
    await shareAsync(outputFile.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
