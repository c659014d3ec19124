import type { Command } from 'commander';

export function addImportDecreeCommand(_program: Command): void {}
