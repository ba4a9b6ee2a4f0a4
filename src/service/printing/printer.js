// Printing and sharing on phones and tablets.
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const POINTS_PER_PIXEL = 72 / 96;

export const PDF_ACTION = { label: 'Share PDF' };

export async function fontUri(file) {
  const { localUri } = await Asset.fromModule(file).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

// Pages carry their own margins, and Android mustn't apply the system's text size to them.
const jobFor = ({ toHtml, width, height }) => ({
  html: toHtml(),
  width: Math.round(width * POINTS_PER_PIXEL),
  height: Math.round(height * POINTS_PER_PIXEL),
  textZoom: 100,
});

/** Resolves to false when the director is known to have backed out, which only iOS reports. */
export async function sendToPrinter(printout) {
  const orientation = printout.width > printout.height ? 'landscape' : 'portrait';
  try {
    await printAsync({ ...jobFor(printout), orientation });
    return true;
  } catch (error) {
    if (error.code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}

export async function sendAsPdf(printout) {
  const { uri } = await printToFileAsync(jobFor(printout));
  const named = new File(Paths.cache, `${printout.name.replace(/[\\/:*?"<>|%#]/g, ' ')}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  return true;
}
