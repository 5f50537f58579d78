import { ParseSpeeds, PDFDocument, type LoadOptions } from '@cantoo/pdf-lib';

/** pdf-lib slices every stream as it reads and again as it copies. A Buffer's slice is no copy. */
export function openPdf(bytes: Uint8Array, options: LoadOptions = {}): Promise<PDFDocument> {
  return PDFDocument.load(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
    ...options,
  });
}
