import { domainToASCII } from 'node:url';

function partsOf(email: string): [local: string, domain: string] {
  const at = email.lastIndexOf('@');
  const domain = email.slice(at + 1);
  return [email.slice(0, at), domainToASCII(domain) || domain];
}

/** The form in which addresses compare. Tags and dots stay, as leaks list each spelling apart. */
export function addressKey(email: string): string {
  return partsOf(email).join('@');
}

/** The same for the spellings that usually reach one mailbox, to count the mail that it gets. */
export function mailboxKey(email: string): string {
  const [local, domain] = partsOf(email);
  const name = local.replace(/\+.*/, '').replaceAll('.', '');
  return `${name}@${domain === 'googlemail.com' ? 'gmail.com' : domain}`;
}
