import * as z from 'zod/mini';
import { COUNTRIES, REGIONS } from '../rules/countries.ts';
import { failsAs } from './errors.ts';
import { countrySchema, emailSchema, languageSchema, line, webUrlSchema } from './fields.ts';
import { regionSchema } from './users.contract.ts';

/** The main way in: its web page, a plain e-mail, or signed paper. */
const channel = z.enum(['online', 'email', 'paper']);

/** What a user should know before filing there. Each has a text under `complaints.notes`. */
const notes = z.array(z.enum(['eid', 'own_form', 'public_record', 'court_six_weeks']));

/** An entry of the operator's list. A country, or a German state, has one authority. */
export const authorityEntrySchema = z
  .strictObject({
    name: line(2, 200),
    country: countrySchema,
    region: z._default(z.nullable(regionSchema), null),
    languages: z._default(z.array(languageSchema).check(z.maxLength(10)), []),
    channel: z._default(channel, 'online'),
    complaintUrl: webUrlSchema,
    email: z._default(z.nullable(emailSchema), null),
    needsAddress: z._default(z.boolean(), false),
    federalOnly: z._default(z.boolean(), false),
    timeLimitMonths: z._default(z.nullable(z.int().check(z.gte(1), z.lte(120))), null),
    notes: z._default(notes, []),
  })
  .check(
    z.refine((entry) => entry.channel !== 'email' || entry.email, {
      path: ['email'],
      ...failsAs('required'),
    }),
    z.refine(({ region, country }) => !region || region.startsWith(country), {
      path: ['region'],
      ...failsAs('invalid_value'),
    }),
  );
export type AuthorityEntry = z.infer<typeof authorityEntrySchema>;

export const authoritySchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.enum(COUNTRIES),
  region: z.nullable(z.enum(REGIONS)),
  languages: z.array(z.string()),
  channel,
  complaintUrl: z.string(),
  /** Null where a plain e-mail is known not to count. */
  email: z.nullable(z.string()),
  needsAddress: z.boolean(),
  /** Supervises only federal bodies, telecoms and post. */
  federalOnly: z.boolean(),
  /** Counted from the day on which the user learned of the infringement. */
  timeLimitMonths: z.nullable(z.number()),
  notes,
});
export type Authority = z.infer<typeof authoritySchema>;

export const authorityFilterSchema = z.object({ country: z.optional(countrySchema) });
