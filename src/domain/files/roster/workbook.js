import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { Refusal } from '../../refusal.js';

const MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024;

// read-excel-file inflates entries over 512 KB in a Web Worker, which React Native lacks.
function repackUncompressed(bytes) {
  let totalBytes = 0;
  function includeEntry({ originalSize }) {
    totalBytes += originalSize;
    if (totalBytes > MAX_UNCOMPRESSED_BYTES) {
      throw new Refusal(
        'This workbook is too large. Save just the roster’s sheet, or paste the names.',
      );
    }
    return true;
  }
  return zipSync(unzipSync(bytes, { filter: includeEntry }), { level: 0 });
}

/** Parses .xlsx `bytes` into `[{ sheet, data }]`. Throws a Refusal if they are not a workbook. */
export async function readWorkbook(bytes) {
  try {
    return await readXlsxFile(repackUncompressed(bytes));
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal(
      'This Excel file can’t be read. Save it again as .xlsx or “CSV UTF-8”, or paste the names.',
      { cause },
    );
  }
}
