import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { answersQualify } from './claim-eligibility.ts';

it('needs every answer, each as required and never contradicted', async () => {
  await fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1 }), fc.nat(), (required, pick) => {
      const questions = required.map((requiredAnswer, at) => ({ id: `q${at}`, requiredAnswer }));
      const right = required.map((answer, at) => ({ questionId: `q${at}`, answer }));
      const at = pick % right.length;
      const wrong = { ...right[at], answer: !right[at].answer };
      expect(answersQualify(questions, right.toReversed())).toBe(true);
      expect(answersQualify(questions, right.with(at, wrong))).toBe(false);
      expect(answersQualify(questions, right.toSpliced(at, 1))).toBe(false);
      expect(answersQualify(questions, [...right, wrong])).toBe(false);
    }),
  );
});
