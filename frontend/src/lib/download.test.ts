import type { RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { startLoopbackServer } from '../../../dev/testing/loopbackServer';
import { computeSha256, createNodeApi } from '../../../dev/testing/nodeApi';
import { downloadBytes, type DownloadOptions } from './download';

async function downloadText(handleRequest: RequestListener, options: Partial<DownloadOptions> = {}) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.close);
  const bytes = await downloadBytes(createNodeApi(server.url), '/file', { maxByteCount: 1000, ...options });
  return new TextDecoder().decode(bytes);
}

test('returns a body that matches expectedSha256', async () => {
  const text = await downloadText((_, response) => response.end('Iğdır'), { expectedSha256: computeSha256('Iğdır') });
  expect(text).toBe('Iğdır');
});

test('rejects a body with another digest', async () => {
  const download = downloadText((_, response) => response.end('Igdir'), { expectedSha256: computeSha256('Iğdır') });
  await expect(download).rejects.toMatchObject({ reason: 'checksumMismatch' });
});

test('reports the status of a refusal', async () => {
  const download = downloadText((_, response) => response.writeHead(429).end());
  await expect(download).rejects.toMatchObject({ reason: 'httpStatus', status: 429 });
});

test('times out when no headers arrive', async () => {
  await expect(downloadText(() => {}, { timeoutMs: 100 })).rejects.toMatchObject({ reason: 'timeout' });
});

test('times out when the body stalls', async () => {
  const download = downloadText((_, response) => response.write('a'), { timeoutMs: 200 });
  await expect(download).rejects.toMatchObject({ reason: 'timeout' });
});

test('completes a progressing download that takes longer than the timeout', async () => {
  const download = downloadText(
    async (_, response) => {
      for (let index = 0; index < 15; index++) {
        response.write('a');
        await sleep(100);
      }
      response.end();
    },
    { timeoutMs: 1000 },
  );
  await expect(download).resolves.toHaveLength(15);
});

test('reports the received byte count', async () => {
  const onProgress = vi.fn();
  await downloadText((_, response) => response.end('abc'), { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(3);
});

test('applies maxByteCount to the decompressed body', async () => {
  const download = downloadText((_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(1001))),
  );
  await expect(download).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('reports a dropped connection as a network failure', async () => {
  const download = downloadText((_, response) => response.write('a', () => response.destroy()));
  await expect(download).rejects.toMatchObject({ reason: 'network' });
});

test('stops when the signal aborts during the body', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  const download = downloadText((_, response) => response.write('a'), options);
  await expect(download).rejects.toMatchObject({ reason: 'aborted' });
});

test('rejects when the signal has already aborted', async () => {
  const download = downloadText((_, response) => response.end(), { signal: AbortSignal.abort() });
  await expect(download).rejects.toMatchObject({ reason: 'aborted' });
});

test('rejects when there is no API URL', async () => {
  const download = downloadBytes(createNodeApi(null), '/file', { maxByteCount: 1 });
  await expect(download).rejects.toMatchObject({ reason: 'noApiUrl' });
});
