import type { Command } from 'commander';

export function addSendAlertCommand(_program: Command): void {}
