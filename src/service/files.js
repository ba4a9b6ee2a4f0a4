import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the file to the share sheet, from which it can be kept, mailed or sent to a computer. */
export async function saveFile(name, text, mimeType) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/**
 * Resolves to `{ name, file }`, where the file reads like a Blob, or to null if none is chosen.
 * Every file is offered, since mail and cloud apps often give one the wrong type.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets && { name: assets[0].name, file: new File(assets[0].uri) };
}
