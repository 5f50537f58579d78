import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import type { Download } from '../../../services/server/requests/documents.service.ts';

/** RFC 6266: the name in UTF-8, after an ASCII form for clients that read only that. */
function dispositionOf(fileName: string): string {
  const ascii = fileName.replace(/[^\w .()-]/g, '_');
  const encoded = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${ascii}"; filename*=UTF-8''${encoded}`;
}

export function sendDownload(
  reply: FastifyReply,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  content: Readable | Uint8Array | string,
): FastifyReply {
  return reply.type(mimeType).header('content-disposition', dispositionOf(fileName)).send(content);
}

/** Answers with the document once it is made. */
export async function sendDocument(
  reply: FastifyReply,
  making: Promise<Download>,
): Promise<FastifyReply> {
  const document = await making;
  return sendDownload(reply, document, document.content);
}
