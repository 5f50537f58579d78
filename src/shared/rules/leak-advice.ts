import type { Breach, LeakStep } from '../contracts/leaks.contract.ts';
import { plainDataTypes, type DataType } from './leak-data-types.ts';

export type Severity = 'high' | 'medium' | 'low' | 'unknown';
type Exposure = Pick<Breach, 'dataClasses' | 'kind'>;

const SIGN_IN: DataType[] = ['password', 'recovery', 'keys'];
/** The special categories of Article 9 GDPR, and what people wrote in private. */
const INTIMATE: DataType[] = ['health', 'sexLife', 'beliefs', 'origin', 'messages'];
const GRAVE: DataType[] = [
  ...SIGN_IN,
  ...INTIMATE,
  'walletKeys',
  'card',
  'bank',
  'identity',
  'biometric',
];
const SLIGHT: DataType[] = ['email', 'name', 'username', 'age', 'gender', 'ip', 'device'];

/** The most urgent first. */
const STEPS_BY_TYPE: [LeakStep, DataType[]][] = [
  ['change_password', ['password', 'keys']],
  ['second_factor', SIGN_IN],
  ['change_answers', ['recovery']],
  ['move_crypto', ['walletKeys']],
  ['tell_bank', ['card', 'bank', 'payment']],
  ['watch_identity', ['identity', 'biometric', 'birth', 'address', 'finances']],
  ['report_blackmail', INTIMATE],
  ['guard_phone', ['phone']],
];

/** Data that we cannot place is never called harmless. */
export function severityOf({ dataClasses, kind }: Exposure): Severity {
  const { types, others } = plainDataTypes(dataClasses);
  if (kind === 'malware' || types.some((type) => GRAVE.includes(type))) return 'high';
  if (dataClasses.length === 0) return 'unknown';
  return others.length === 0 && types.every((type) => SLIGHT.includes(type)) ? 'low' : 'medium';
}

export function stepsFor({ dataClasses, kind }: Exposure): LeakStep[] {
  const { types } = plainDataTypes(dataClasses);
  const passwordMayBeOut = kind === 'malware' || dataClasses.length === 0;
  const exposed: DataType[] = passwordMayBeOut ? [...types, 'password'] : types;
  const fitting = STEPS_BY_TYPE.filter(([, causes]) =>
    causes.some((type) => exposed.includes(type)),
  );
  // A new password typed on an infected device would be stolen again.
  const first: LeakStep[] = kind === 'malware' ? ['clean_device'] : [];
  return [...first, ...fitting.map(([step]) => step), 'beware_phishing'];
}
