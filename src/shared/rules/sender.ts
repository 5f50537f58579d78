import type { Sender } from '../contracts/requests.contract.ts';
import type { Profile } from '../contracts/users.contract.ts';

export function senderOf({ fullName, email, address }: Profile): Sender {
  return { fullName: fullName ?? '', email, address };
}
