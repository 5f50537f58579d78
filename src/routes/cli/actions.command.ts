import type { Command } from 'commander';

export function actionsCommand(_program: Command): void {}
