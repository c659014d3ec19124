import type { FileCacheService } from '@/services/fileCache';

export const previewFileCache: FileCacheService = {};
