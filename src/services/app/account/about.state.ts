import { inject, Service } from '@angular/core';
import type { About } from '../../../shared/contracts/about.contract.ts';
import { ServerData } from '../api/server-data.ts';

@Service()
export class AboutState {
  readonly query = inject(ServerData).query<About>('/about', 'always');
}
