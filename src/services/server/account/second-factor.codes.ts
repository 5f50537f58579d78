import { Secret, TOTP } from 'otpauth';
import { hashOfToken } from './tokens.ts';

const RECOVERY_CODES = 10;
const STEP_MS = 30_000;

export interface Factor {
  secret: string;
  /** The time step of the last accepted code. RFC 6238, section 5.2: no code counts twice. */
  lastStep: number;
  recoveryCodeHashes: string[];
}

export function newFactor(): Factor {
  return { secret: new Secret({ size: 20 }).base32, lastStep: 0, recoveryCodeHashes: [] };
}

export function setupUri({ secret }: Factor, email: string): string {
  return new TOTP({ issuer: 'Data Rights', label: email, secret }).toString();
}

function plain(code: string): string {
  return code.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

/** Codes of 120 bits, which a fast hash keeps safe, in groups of four. */
export function newRecoveryCodes(): { codes: string[]; hashes: string[] } {
  const secrets = Array.from({ length: RECOVERY_CODES }, () => new Secret({ size: 15 }).base32);
  return {
    codes: secrets.map((secret) => secret.replace(/.{4}(?=.)/g, '$&-')),
    hashes: secrets.map(hashOfToken),
  };
}

/** The factor with this code used up, or undefined where the code is wrong. */
export function useCode(factor: Factor, code: string, now: Date): Factor | undefined {
  const token = plain(code);
  if (!/^\d{6}$/.test(token)) {
    const left = factor.recoveryCodeHashes.filter((hash) => hash !== hashOfToken(token));
    const isKnown = left.length < factor.recoveryCodeHashes.length;
    return isKnown ? { ...factor, recoveryCodeHashes: left } : undefined;
  }
  const timestamp = now.getTime();
  const drift = new TOTP({ secret: factor.secret }).validate({ token, timestamp, window: 1 });
  if (drift === null) return undefined;
  const step = Math.floor(timestamp / STEP_MS) + drift;
  return step > factor.lastStep ? { ...factor, lastStep: step } : undefined;
}
