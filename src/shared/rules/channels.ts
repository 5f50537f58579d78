export const CHANNELS = ['email', 'form', 'post'] as const;
export type Channel = (typeof CHANNELS)[number];

interface Contact {
  email: string | null;
  formUrl: string | null;
  address: string | null;
}

export function destinationOf(contact: Contact, channel: Channel): string | null {
  return { email: contact.email, form: contact.formUrl, post: contact.address }[channel];
}

/** The ways that reach the company, best first. One that has bounced comes last. */
export function channelsFor(
  recipient: Contact & { preferredChannel: Channel | null },
  bounced: readonly string[] = [],
): Channel[] {
  const rank = (channel: Channel): number => {
    if (bounced.includes(destinationOf(recipient, channel) ?? '')) return 2;
    return channel === recipient.preferredChannel ? 0 : 1;
  };
  return CHANNELS.filter((channel) => destinationOf(recipient, channel)).sort(
    (a, b) => rank(a) - rank(b),
  );
}
