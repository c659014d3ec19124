import { createHash } from 'node:crypto';

import type { ApiService } from '@/services/api';

export function computeSha256(content: Uint8Array | string) {
  return createHash('sha256').update(content).digest('hex');
}

export function createNodeApi(baseUrl: string | null): ApiService {
  return { baseUrl, fetch, computeSha256: async (bytes) => computeSha256(bytes) };
}
