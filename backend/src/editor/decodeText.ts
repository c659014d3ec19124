import { isAscii, isUtf8 } from 'node:buffer';
import { TextDecoder } from 'node:util';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { InvalidArgumentError, Option } from 'commander';

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Expected an encoding such as utf-8, windows-1254 or utf-16le.');
  }
}

export function createEncodingOption(): Option {
  return new Option('--encoding <name>', 'text encoding; Turkish Excel saves plain CSV as windows-1254')
    .default('utf-8')
    .argParser(parseEncoding);
}

export function decodeText(filePath: string, content: Buffer, encoding = 'utf-8'): string {
  // A single-byte encoding accepts any bytes, so it would garble UTF-8 without an error.
  if (encoding !== 'utf-8' && isUtf8(content) && !isAscii(content) && !content.includes(0)) {
    throw new InvalidDataError([`${filePath}: The file is UTF-8, not ${encoding}. Leave out --encoding.`]);
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(content);
  } catch {
    const hint = 'Pass --encoding windows-1254 (Turkish Excel CSV) or --encoding utf-16le (Unicode Text).';
    throw new InvalidDataError([`${filePath}: The file is not ${encoding} text. ${hint}`]);
  }
}
