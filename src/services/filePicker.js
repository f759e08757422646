import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

function toPickedFile({ canceled, assets }) {
  if (canceled) return null;
  const [asset] = assets;
  // Both pickers copy the file to the cache; the metadata in their results is optional.
  const file = new File(asset.uri);
  const name = asset.name ?? file.name;
  // Android fails the upload of a form part without a content type.
  const type = asset.mimeType ?? 'application/octet-stream';
  return { name, size: file.size, formDataPart: { uri: asset.uri, name, type } };
}

export const filePicker = {
  // No type filter: document providers disagree on the MIME types of CSV and ODS files.
  pickSpreadsheet: async () => toPickedFile(await getDocumentAsync()),

  async pickImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // The server cannot decode HEIC. These options convert it, on Android and iOS respectively.
      quality: 0.9,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return toPickedFile(result);
  },
};
