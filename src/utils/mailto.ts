export interface MailDraft {
  to: string;
  subject: string;
  body: string;
}

/** RFC 6068, section 2: the `@` stays literal, and the domain takes its IDNA form. */
function encodeAddress(address: string): string {
  const at = address.lastIndexOf('@');
  const domain = address.slice(at + 1);
  const host = URL.canParse(`http://${domain}`) ? new URL(`http://${domain}`).hostname : domain;
  return `${encodeURIComponent(address.slice(0, at))}@${encodeURIComponent(host)}`;
}

/**
 * A letter is never cut. Where the link would be longer than `maxLength` it carries only recipient
 * and subject, `hasBody` is false, and the caller hands the letter over in another way.
 */
export function mailtoLink(
  { to, subject, body }: MailDraft,
  maxLength = Infinity,
): { url: string; hasBody: boolean } {
  const oneLine = subject.toWellFormed().replace(/[\r\n]+/g, ' ');
  const short = `mailto:${encodeAddress(to)}?subject=${encodeURIComponent(oneLine)}`;
  const lines = body.toWellFormed().replace(/\r\n|\r|\n/g, '\r\n');
  const full = `${short}&body=${encodeURIComponent(lines)}`;
  return full.length <= maxLength ? { url: full, hasBody: true } : { url: short, hasBody: false };
}
