import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';
import { ok } from './client.ts';
import { overdueRequest } from './requests.ts';

export const DESCRIPTION = 'They never answered my request';

/** For a new overdue request unless `requestId` is given. */
export async function draftComplaint(server, user, { requestId, ...body } = {}) {
  return ok(
    user.post('/complaints', {
      requestId: requestId ?? (await overdueRequest(server, user)).id,
      description: DESCRIPTION,
      ...body,
    }),
  );
}

export async function filedComplaint(server, user, { filedAt, caseNumber, ...body } = {}) {
  const { id } = await draftComplaint(server, user, body);
  return ok(user.post(`/complaints/${id}/file`, { filedAt, caseNumber }));
}

/** A real PDF with one page for each text. `padding` adds bytes that a copy of its pages keeps. */
export async function pdfWith(texts, { padding = 0, encrypt, edit } = {}) {
  const doc = await PDFDocument.create();
  for (const text of texts) doc.addPage().drawText(text, { x: 50, y: 700, size: 14 });
  if (padding) {
    const stream = doc.context.register(doc.context.stream(randomBytes(padding)));
    doc.getPage(0).node.set(PDFName.of('Padding'), stream);
  }
  await edit?.(doc);
  if (encrypt) doc.encrypt(encrypt);
  return Buffer.from(await doc.save());
}
