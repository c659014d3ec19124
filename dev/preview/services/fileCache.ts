import type { FileCacheService } from '@/services/fileCache';

import { createMemoryFileCache, type MemoryFiles } from '../../fakes/memoryFileCache';
import { previewApi } from './browserServices';

const contents: MemoryFiles = new Map();

function createObjectUrl(fileName: string): string {
  return URL.createObjectURL(new Blob([contents.get(fileName) ?? ''], { type: 'application/pdf' }));
}

/** A page reload empties it, like a purge by the OS. A download stands in for the share sheet. */
export const previewFileCache: FileCacheService = {
  ...createMemoryFileCache(previewApi, contents),
  getFileUri: createObjectUrl,
  async sharePdf(fileName) {
    Object.assign(document.createElement('a'), { href: createObjectUrl(fileName), download: fileName }).click();
  },
};
