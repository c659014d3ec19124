export type FileCacheService = object;
