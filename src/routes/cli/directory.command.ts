import type { Command } from 'commander';

export function directoryCommand(_program: Command): void {}
