import { expect, it } from 'vitest';
import { MINUTE } from '../../src/utils/instant.ts';
import { useServer } from '../support/api.ts';
import { ok } from '../support/client.ts';
import { pdfText } from '../support/pdf-text.ts';
import { draftRequest } from '../support/requests.ts';

const server = useServer({ RATE_LIMIT_FACTOR: '1' });

it('gives the letter as a PDF that is named by its reference', async () => {
  const user = await server.signUp();
  const { id, reference, letter } = await draftRequest(user, { note: '100% & a+b#c {name}' });
  const { headers, body } = await user.get(`/requests/${id}/pdf`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(reference);
  const text = await pdfText(body);
  for (const part of [letter.subject, letter.recipient[0], '100% & a+b#c {name}']) {
    expect(text).toContain(part);
  }
});

it('makes 30 a minute for one user', async () => {
  const user = await server.signUp();
  const path = `/requests/${(await draftRequest(user)).id}/pdf`;
  const start = server.clock.now();
  for (let made = 0; made < 30; made += 1) {
    await ok(user.get(path));
    server.clock.set(start);
  }
  expect((await user.get(path)).status).toBe(429);
  server.clock.advance(2 * MINUTE);
  expect((await user.get(path)).status).toBe(200);
});
