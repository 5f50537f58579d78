import { randomUUID } from 'node:crypto';
import { ok } from './client.ts';

export const EXTERNAL = {
  organiser: 'Example Foundation',
  joinUrl: 'https://organiser.example/join',
  optMode: 'opt-in',
};

/** A French handover claim with one question that requires yes. Add `EXTERNAL` for the other mode. */
export function claimFields(fields) {
  return {
    title: `Claim ${randomUUID().slice(0, 8)}`,
    companyName: 'Example Corp',
    countries: ['FR'],
    summary: 'Customer data was sold without consent.',
    questions: [{ id: 'customer', text: 'Were you a customer in 2024?', requiredAnswer: true }],
    compensationMin: 100,
    compensationMax: 500,
    closesAt: '2099-12-31',
    status: 'open',
    ...fields,
  };
}

export function addClaim(server, fields) {
  return ok(server.admin.post('/admin/claims', claimFields(fields)));
}

/** The body with which an eligible user joins. */
export function joining(claim, fields) {
  const answers = claim.questions.map(({ id, requiredAnswer }) => ({
    questionId: id,
    answer: requiredAnswer,
  }));
  return { claimId: claim.id, answers, consent: true, ...fields };
}

export function joinClaim(user, claim) {
  return ok(user.post('/participations', joining(claim)));
}

/** Posts a file to a catalogue's import as it is. */
export async function importText(server, kind, body, query = '') {
  const response = await fetch(`${server.url}/api/admin/${kind}/import${query}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${server.admin.token}`, 'content-type': 'text/csv' },
    body,
  });
  return { status: response.status, body: await response.json() };
}
