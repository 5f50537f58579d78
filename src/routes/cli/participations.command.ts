import type { Command } from 'commander';

export function participationsCommand(_program: Command): void {}
