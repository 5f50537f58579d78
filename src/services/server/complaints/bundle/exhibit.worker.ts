import { PDFDict, PDFDocument, PDFInvalidObject, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import { parentPort, workerData } from 'node:worker_threads';
import { openPdf } from './open-pdf.ts';

const MAX_PAGES = 1000;

/** Scripts, links, embedded files and the ties to the form and to other pages. */
const ACTIVE_KEYS = ['A', 'AA', 'Dest', 'FS', 'RichMediaContent', 'Movie', 'Sound', 'P', 'Parent'];

/** Annotations stay, as they may be a filled-in field or a black box. Only what acts is removed. */
function disarm({ node }: PDFPage): void {
  for (const key of ['AA', 'B', 'AF', 'StructParents']) node.delete(PDFName.of(key));
  for (const reference of node.Annots()?.asArray() ?? []) {
    const annotation = node.context.lookup(reference);
    if (!(annotation instanceof PDFDict)) continue;
    for (const key of [...ACTIVE_KEYS, 'StructParent']) annotation.delete(PDFName.of(key));
  }
}

// The empty password opens a file that only restricts editing, as many bank statements do.
const source = await openPdf(workerData as Uint8Array, { password: '' });
const pages = source.getPages();
if (pages.length === 0 || pages.length > MAX_PAGES) throw new Error('No pages, or too many');
pages.forEach(disarm);

const clean = await PDFDocument.create({ updateMetadata: false });
for (const page of await clean.copyPages(source, source.getPageIndices())) clean.addPage(page);
if (clean.context.enumerateIndirectObjects().some(([, item]) => item instanceof PDFInvalidObject)) {
  throw new Error('A page is damaged');
}
const bytes = await clean.save({ useObjectStreams: false, objectsPerTick: Infinity });
parentPort?.postMessage(bytes, [bytes.buffer]);
