/** Metro cannot bundle sqlite-wasm, so the preview serves its files from `public/`. */
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/package.json'));
cpSync(path.join(packageDirectory, 'dist'), path.join(import.meta.dirname, 'public/sqlite'), { recursive: true });
