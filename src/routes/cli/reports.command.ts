import type { Command } from 'commander';

export function reportsCommand(_program: Command): void {}
