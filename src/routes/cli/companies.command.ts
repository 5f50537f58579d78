import type { Command } from 'commander';
import { COMPANY_KIND } from '../../services/server/companies/company-kind.ts';
import { catalogueCommand } from './catalogue.ts';

export function companiesCommand(program: Command): void {
  catalogueCommand(program, COMPANY_KIND);
}
