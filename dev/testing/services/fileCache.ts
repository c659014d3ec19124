import { createMemoryFileCache } from '../../fakes/memoryFileCache';
import { computeSha256 } from '../nodeApi';

/** Sends no request: `fetch` fails unless the test passes its own. */
export function createFakeFileCache(fetch: (url: string, init?: RequestInit) => Promise<Response> = rejectRequest) {
  return {
    ...createMemoryFileCache({ fetch, computeSha256: async (bytes) => computeSha256(bytes) }),
    sharePdf: jest.fn(async () => {}),
    clearImages: jest.fn(async () => {}),
  };
}

async function rejectRequest(url: string): Promise<Response> {
  throw new Error(`The test defines no response for ${url}`);
}
