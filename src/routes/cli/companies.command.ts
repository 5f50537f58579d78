import type { Command } from 'commander';

export function companiesCommand(_program: Command): void {}
