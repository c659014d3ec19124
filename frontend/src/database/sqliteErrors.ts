// Drivers report result codes in different ways, but all include SQLite's own message.
const CORRUPTION_MESSAGES = [
  'database disk image is malformed',
  'file is not a database',
  'malformed database schema',
  'unsupported file format',
  'fts5: corrupt',
  'invalid fts5 file format',
  'vtable constructor failed',
];

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGES.some((message) => String(error).includes(message));
}

export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
