import type { Day } from '../../utils/day.ts';
import type { Claim } from '../contracts/claims.contract.ts';
import type { Answer } from '../contracts/participations.contract.ts';

/** The closing day itself still counts. */
export function isOpen(claim: Pick<Claim, 'status' | 'closesAt'>, today: Day): boolean {
  return claim.status === 'open' && (claim.closesAt === null || today <= claim.closesAt);
}

/** Every question is answered, and never otherwise than it requires. */
export function answersQualify(questions: Claim['questions'], answers: Answer[]): boolean {
  return questions.every(({ id, requiredAnswer }) => {
    const given = answers.filter(({ questionId }) => questionId === id);
    return given.length > 0 && given.every(({ answer }) => answer === requiredAnswer);
  });
}
