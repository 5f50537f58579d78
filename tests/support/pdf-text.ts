import { extractText } from 'unpdf';

/** A PDF's text on one line, so that a test does not depend on where lines break. */
export async function pdfText(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ').trim();
}

/** Without any space, as a line may also break at a hyphen or a no-break space. */
export const squeezed = (text) => text.replace(/\s/g, '');
