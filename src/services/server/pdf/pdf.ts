import { create as parseFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Block } from '../../../shared/contracts/letter.contract.ts';

export const MM = 72 / 25.4;
export const MARGINS = { top: 20 * MM, bottom: 20 * MM, left: 25 * MM, right: 20 * MM };

const BODY_SIZE = 9.5;
const INDENT = 5 * MM;
const GAP = 7;

/** Held weakly, as a font remembers every character that it was ever asked for. */
const parsedFonts = new Map<string, WeakRef<object>>();

/** DejaVu Sans has every letter of the languages of the EEA. Only the glyphs used are embedded. */
function font(name: string): PDFKit.Mixins.PDFFontSource {
  const file = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
  // Parsing costs more than drawing a letter. pdfkit takes a parsed font, though its types do not.
  const parsed = parsedFonts.get(name)?.deref() ?? parseFont(readFileSync(file));
  parsedFonts.set(name, new WeakRef(parsed));
  return parsed as never;
}

/** A tagged A4 document that is being written. */
export interface Pdf {
  doc: PDFKit.PDFDocument;
  root: PDFKit.PDFStructureElement;
}

interface Placing {
  x?: number;
  y?: number;
  width?: number;
  size?: number;
  lineGap?: number;
  gap?: number;
  parent?: PDFKit.PDFStructureElement;
}

export function createPdf({ title, language }: { title: string; language: string }): Pdf {
  const doc = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    pdfVersion: '1.7',
    tagged: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Data Rights' },
  });
  doc.registerFont('regular', font('DejaVuSans'));
  doc.registerFont('bold', font('DejaVuSans-Bold'));
  const root = doc.struct('Document');
  doc.addStructure(root);
  return { doc, root };
}

/** pdfkit's time to wrap an unbroken run of characters grows with the square of its length. */
function drawable(text: string): string {
  return text.replaceAll('\t', ' ').replace(/\S{200}(?=\S)/gu, '$&\n');
}

/** Writes one tagged element, below the last unless it is placed. */
export function writeText(
  { doc, root }: Pdf,
  tag: 'H1' | 'H2' | 'P' | 'BlockQuote' | 'Lbl' | 'LBody',
  text: string,
  { x = MARGINS.left, y, size = BODY_SIZE, gap = GAP, parent = root, ...placing }: Placing = {},
): void {
  const { width = doc.page.width - MARGINS.right - x, lineGap = 1.5 } = placing;
  doc.font(tag.startsWith('H') ? 'bold' : 'regular').fontSize(size);
  const element = doc.struct(tag, {}, () => {
    doc.text(drawable(text), x, y ?? doc.y, { width, lineGap });
  });
  parent.add(element);
  element.end();
  doc.y += gap;
}

function keepLinesTogether({ doc }: Pdf, lines: number): void {
  if (doc.y + lines * 1.5 * BODY_SIZE > doc.page.maxY()) doc.addPage();
}

function writeList(pdf: Pdf, items: string[]): void {
  const { doc, root } = pdf;
  const list = doc.struct('L');
  root.add(list);
  for (const text of items) {
    keepLinesTogether(pdf, 2);
    const parent = doc.struct('LI');
    list.add(parent);
    const { y } = doc;
    writeText(pdf, 'Lbl', '•', { parent, x: MARGINS.left + MM });
    writeText(pdf, 'LBody', text, { parent, x: MARGINS.left + INDENT, y, gap: 2 });
    parent.end();
  }
  list.end();
  doc.y += GAP - 2;
}

export function writeBlock(pdf: Pdf, block: Block): void {
  keepLinesTogether(pdf, block.kind === 'heading' ? 4 : 2);
  if (block.kind === 'list') writeList(pdf, block.items);
  else if (block.kind === 'quote') {
    writeText(pdf, 'BlockQuote', block.text, { x: MARGINS.left + INDENT });
  } else writeText(pdf, block.kind === 'heading' ? 'H2' : 'P', block.text);
}

export function finishPdf({ doc, root }: Pdf): Promise<Buffer> {
  root.end();
  doc.end();
  return buffer(doc);
}
