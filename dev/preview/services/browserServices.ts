import { encodeHex } from '@/lib/hex';
import type { ApiService } from '@/services/api';
import { getGeneratedAsset } from '@/services/generatedAssets';
import type { AssetService, NetworkService, SharingService } from '@/services/services';

export const previewApi: ApiService = {
  // Browser tests start a backend on a free port after the preview is built.
  baseUrl: (localStorage.getItem('salname.preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL) || null,
  fetch: (url, init) => fetch(url, init),
  computeSha256: async (bytes) => encodeHex(await crypto.subtle.digest('SHA-256', bytes)),
};

export const previewAssets: AssetService = {
  readText: async (relativePath) => (await fetch(getGeneratedAsset(relativePath).uri)).text(),
};

export const previewNetwork: NetworkService = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', onChange, { signal: controller.signal });
    window.addEventListener('offline', onChange, { signal: controller.signal });
    return () => controller.abort();
  },
};

/** Text goes to the clipboard and a file is downloaded, in place of the share sheet. */
export const previewSharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
