import * as z from 'zod/mini';
import { failsAs } from './errors.ts';
import { daySchema, emailSchema, instantSchema } from './fields.ts';

/** Beside the account's own address. */
export const MAX_EXTRA_EMAILS = 5;

export const newMonitoredEmailSchema = z.object({ email: emailSchema });

export const monitoredEmailSchema = z.object({
  id: z.string(),
  userId: z.string(),
  email: z.string(),
  own: z.boolean(),
  verified: z.boolean(),
  /** Until when the mailed code can be entered. */
  codeExpiresAt: z.nullable(instantSchema),
  /** The last check that gave an answer. */
  lastCheckedAt: z.nullable(instantSchema),
  /** Whether a check has failed since then. */
  lastCheckFailed: z.boolean(),
  leakCount: z.int(),
});
export type MonitoredEmail = z.infer<typeof monitoredEmailSchema>;

export const confirmCodeSchema = z.object({
  code: z.string().check(
    z.overwrite((text) => text.normalize('NFKC').replace(/[\s.-]/g, '')),
    z.regex(/^\d{6}$/, failsAs('email_code_malformed')),
  ),
});

export const leakCheckSchema = z.object({ consent: z.optional(z.boolean()) });

/** The `details` of a refused check. */
export const checkRefusalSchema = z.object({ retryAt: instantSchema });

const providerSchema = z.enum(['xposedornot', 'hibp']);
export type LeakProviderName = z.infer<typeof providerSchema>;

const breachSchema = z.object({
  provider: providerSchema,
  breachId: z.string(),
  breachName: z.string(),
  domain: z.nullable(z.string()),
  breachDate: z.nullable(daySchema),
  datePrecision: z.enum(['day', 'month']),
  /** In the provider's words. */
  dataClasses: z.array(z.string()),
  kind: z.enum(['breach', 'spam_list', 'malware', 'collection', 'fabricated']),
  unverified: z.boolean(),
});
export type Breach = z.infer<typeof breachSchema>;

const stepSchema = z.enum([
  'clean_device',
  'change_password',
  'second_factor',
  'change_answers',
  'move_crypto',
  'tell_bank',
  'watch_identity',
  'report_blackmail',
  'guard_phone',
  'beware_phishing',
]);
export type LeakStep = z.infer<typeof stepSchema>;

export const leakHitSchema = z.extend(breachSchema, {
  id: z.string(),
  monitoredEmailId: z.string(),
  foundAt: instantSchema,
  seenByUser: z.boolean(),
  stepsDone: z.array(stepSchema),
  /** The directory's company at the leak's domain, where one is to blame. */
  company: z.nullable(z.object({ id: z.string(), name: z.string() })),
});
export type LeakHit = z.infer<typeof leakHitSchema>;

/** `steps` names only those that change, so that two devices do not undo each other's ticks. */
export const leakHitChangeSchema = z.partial(
  z.object({ seenByUser: z.boolean(), steps: z.partialRecord(stepSchema, z.boolean()) }),
);
export type LeakHitChange = z.infer<typeof leakHitChangeSchema>;

export const leakSettingsSchema = z.object({
  provider: providerSchema,
  /** When the user agreed that this provider may receive their addresses. */
  consentAt: z.nullable(instantSchema),
  autoRecheck: z.boolean(),
});
export type LeakSettings = z.infer<typeof leakSettingsSchema>;

export const leakSettingsChangeSchema = z.partial(
  z.object({ consent: z.boolean(), autoRecheck: z.boolean() }),
);
export type LeakSettingsChange = z.infer<typeof leakSettingsChangeSchema>;
