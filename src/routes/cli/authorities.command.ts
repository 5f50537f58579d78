import type { Command } from 'commander';

export function authoritiesCommand(_program: Command): void {}
