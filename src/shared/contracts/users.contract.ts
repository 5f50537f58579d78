import * as z from 'zod/mini';
import { COUNTRIES, REGIONS } from '../rules/countries.ts';
import { failsAs } from './errors.ts';
import { countrySchema, instantSchema, languageSchema, line, paragraphs } from './fields.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const regionSchema = z.pipe(
  z.string().check(z.trim(), z.toUpperCase()),
  z.enum(REGIONS, failsAs('unknown_region')),
);

export const profileChangeSchema = z.partial(
  z.object({
    fullName: line(2, 100),
    country: countrySchema,
    region: z.nullable(regionSchema),
    address: z.nullable(paragraphs(0, 300)),
    language: languageSchema,
    timeZone: line(1, 64).check(z.refine(isTimeZone, failsAs('unknown_time_zone'))),
    remindersOn: z.boolean(),
  }),
);
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `fullName` and `country` are null until Profile setup. */
export const profileSchema = z.object({
  email: z.string(),
  fullName: z.nullable(z.string()),
  country: z.nullable(z.enum(COUNTRIES)),
  region: z.nullable(z.enum(REGIONS)),
  address: z.nullable(z.string()),
  language: z.string(),
  timeZone: z.string(),
  remindersOn: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const accountSchema = z.extend(profileSchema, {
  id: z.string(),
  authId: z.string(),
  emailVerified: z.boolean(),
  createdAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;
