import type { ApiService } from '@/services/api';
import type { FileCacheService } from '@/services/fileCache';

export type MemoryFiles = Map<string, Uint8Array<ArrayBuffer>>;

/** Keeps the files in `contents`. Like Android, it leaves a file after a failed download. */
export function createMemoryFileCache(
  api: Pick<ApiService, 'fetch' | 'computeSha256'>,
  contents: MemoryFiles = new Map(),
): FileCacheService {
  function readFile(fileName: string): Uint8Array<ArrayBuffer> {
    const bytes = contents.get(fileName);
    if (!bytes) throw new Error(`No cached file is named ${fileName}`);
    return bytes;
  }

  return {
    listFiles: async () => Array.from(contents, ([name, bytes]) => ({ name, byteCount: bytes.length })),
    getFileUri: (fileName) => `memory:///${fileName}`,
    async downloadFile(url, fileName, { signal, onProgress }) {
      const response = await api.fetch(url, { signal });
      if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
      const totalByteCount = Number(response.headers.get('content-length')) || null;
      const reader = response.body.getReader();
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      let receivedByteCount = 0;
      contents.set(fileName, new Uint8Array());
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        chunks.push(chunk.value);
        receivedByteCount += chunk.value.length;
        onProgress({ receivedByteCount, totalByteCount });
      }
      const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
      // A file that was deleted while it was being written stays deleted.
      if (contents.has(fileName)) contents.set(fileName, bytes);
    },
    readBytes: async (fileName, offset, length) => readFile(fileName).subarray(offset, offset + length),
    computeSha256: (fileName) => api.computeSha256(readFile(fileName)),
    async renameFile(fileName, newFileName) {
      contents.set(newFileName, readFile(fileName));
      contents.delete(fileName);
    },
    async deleteFile(fileName) {
      contents.delete(fileName);
    },
    sharePdf: async () => undefined,
    getImageByteCount: async () => 0,
    clearImages: async () => undefined,
  };
}
