import { fetch } from 'expo/fetch';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { encodeHex } from '@/lib/hex';

import type { ApiService } from '../api';

export const deviceApi: ApiService = {
  baseUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || null,
  fetch: fetch as ApiService['fetch'],
  computeSha256: async (bytes) => encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
