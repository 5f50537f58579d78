import * as z from 'zod/mini';
import { REQUEST_TYPES, RESTRICTION_GROUNDS, type RequestType } from '../rules/request-types.ts';
import { failsAs } from './errors.ts';
import { emailSchema, idSchema, languageSchema, line, paragraphs, webUrlSchema } from './fields.ts';

export const MAX_IDENTIFIERS = 10;
export const MAX_BATCH = 500;
export const MAX_NOTE = 2000;

/** Blank and repeated lines are dropped before they are counted. */
function lines(min: number, max: number): z.ZodMiniArray<z.ZodMiniString<string>> {
  return z.array(line(0, 300)).check(
    z.overwrite((all) => [...new Set(all.filter(Boolean))]),
    z.minLength(min),
    z.maxLength(max),
  );
}

/** What is asked. A field that the type has no use for is dropped. */
const demand = {
  type: z.enum(REQUEST_TYPES),
  /** `erase_partial`: keys of `DATA_CATEGORIES`, or the user's own words. */
  categories: z.nullish(lines(0, 20)),
  /** `rectify`: what is wrong, and what is right. */
  correction: z.nullish(paragraphs(0, MAX_NOTE)),
  /** `restrict`: why. */
  ground: z.nullish(z.enum(RESTRICTION_GROUNDS)),
  /** `portability`: a provider that is to receive the data directly. */
  transferTo: z.nullish(line(0, 200)),
  note: z.nullish(paragraphs(0, MAX_NOTE)),
};

/** Who is asked. */
const addressee = {
  companyId: idSchema,
  identifiers: lines(1, MAX_IDENTIFIERS),
  brand: z.nullish(line(0, 200)),
  language: z.nullish(languageSchema),
  /** `access`: also asks what this leak exposed. */
  leak: z.nullish(z.object({ name: line(1, 200) })),
  /** Another address than the company's own, as after a bounce. */
  contact: z.nullish(
    z.partial(z.object({ email: emailSchema, formUrl: webUrlSchema, address: paragraphs(5, 300) })),
  ),
};

interface Demand {
  type: RequestType;
  categories?: string[] | null;
  correction?: string | null;
  ground?: string | null;
}

const demandIsComplete = [
  z.refine<Demand>(({ type, categories }) => type !== 'erase_partial' || categories?.length, {
    path: ['categories'],
    ...failsAs('category_needed'),
  }),
  z.refine<Demand>(({ type, correction }) => type !== 'rectify' || correction, {
    path: ['correction'],
    ...failsAs('correction_needed'),
  }),
  z.refine<Demand>(({ type, ground }) => type !== 'restrict' || ground, {
    path: ['ground'],
    ...failsAs('ground_needed'),
  }),
];

/** `POST /requests[?force=true]` */
export const newRequestSchema = z.object({ ...demand, ...addressee }).check(...demandIsComplete);
export type NewRequest = z.infer<typeof newRequestSchema>;

/** `PATCH /requests/{id}[?force=true]`, for a draft. `DELETE /requests/{id}` removes one. */
export const draftChangeSchema = z.partial(
  z.omit(z.object({ ...demand, ...addressee }), { companyId: true }),
);
export type DraftChange = z.infer<typeof draftChangeSchema>;

/** `POST /requests/batch[?force=true]` makes all drafts or none, in the order given. */
export const newRequestsSchema = z
  .object({
    ...demand,
    companies: z.array(z.object(addressee)).check(z.minLength(1), z.maxLength(MAX_BATCH)),
  })
  .check(...demandIsComplete);
export type NewRequests = z.infer<typeof newRequestsSchema>;
