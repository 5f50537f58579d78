import type { Command } from 'commander';
import { AUTHORITY_KIND } from '../../services/server/complaints/authorities.service.ts';
import { catalogueCommand } from './catalogue.ts';

export function authoritiesCommand(program: Command): void {
  catalogueCommand(program, AUTHORITY_KIND);
}
