import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_GRACE_MS = 60_000;

export async function saveFile(name, text, mimeType) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets && assets[0];
}
