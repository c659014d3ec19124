import type { FileCacheService } from '../fileCache';

export const deviceFileCache: FileCacheService = {};
