import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import { buildSync } from 'esbuild';

const SOURCE_DIRECTORY = path.join(REPOSITORY_ROOT, 'frontend/pdfViewer');
const PDFJS_MANIFEST_PATH = createRequire(import.meta.url).resolve('pdfjs-dist/package.json');
const PDFJS_DIRECTORY = path.dirname(PDFJS_MANIFEST_PATH);
const OUTPUT_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'pdfViewer.html');

function listFilePaths(directory: string): string[] {
  return readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

function computeInputHash(): string {
  const hash = createHash('sha256');
  for (const filePath of [import.meta.filename, PDFJS_MANIFEST_PATH, ...listFilePaths(SOURCE_DIRECTORY)]) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Scripts are classic, because a module worker cannot start from a `file:` page. */
function bundleFile(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    // The stylesheet's icons belong to pdf.js's editing tools, which are off.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The worker, image decoders and standard fonts, as base64 by file name. */
function encodeResources(): string {
  const filePaths = [
    ...listFilePaths(path.join(PDFJS_DIRECTORY, 'standard_fonts')),
    ...listFilePaths(path.join(PDFJS_DIRECTORY, 'wasm')).filter((filePath) =>
      /LICENSE|(jbig2|jpeg)\.wasm$/.test(filePath),
    ),
  ];
  const workerScript = bundleFile(path.join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs'));
  return JSON.stringify({
    'pdf.worker.js': Buffer.from(workerScript).toString('base64'),
    ...Object.fromEntries(filePaths.map((filePath) => [path.basename(filePath), readFileSync(filePath, 'base64')])),
  });
}

/** No directive names a network scheme. The worker inherits the policy. */
function buildContentSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src file: blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

function buildHtml(inputHash: string): string {
  const script = bundleFile(path.join(SOURCE_DIRECTORY, 'main.ts'));
  return `<!doctype html>
<!-- Input hash: ${inputHash} -->
<html lang="tr">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>PDF</title>
<style>${bundleFile(path.join(SOURCE_DIRECTORY, 'viewer.css'))}</style>
</head>
<body>
<div id="container" tabindex="0"><div id="content"><div id="pages" class="pdfViewer"></div></div></div>
<script id="resources" type="application/json">${encodeResources()}</script>
<script>${script}</script>
</body>
</html>`;
}

const inputHash = computeInputHash();
if (!existsSync(OUTPUT_PATH) || !readFileSync(OUTPUT_PATH, 'utf8').includes(inputHash)) {
  mkdirSync(GENERATED_ASSETS_DIRECTORY, { recursive: true });
  writeFileSync(OUTPUT_PATH, buildHtml(inputHash));
  console.log('Built the PDF viewer.');
}
