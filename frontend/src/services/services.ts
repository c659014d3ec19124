import { createContext, useContext } from 'react';

import type { ApiService } from './api';
import type { BaseMapService } from './baseMap';
import type { DatabaseStorage } from './databaseStorage';
import type { FileCacheService } from './fileCache';
import type { LocationService } from './location';
import type { PdfViewService } from './pdfView';
import type { PushService } from './push';

export interface AssetService {
  /** Reads a file under `assets/generated`, such as `geometry/provinces.geo`. */
  readText(relativePath: string): Promise<string>;
}

export interface BackButtonService {
  /** `onPress` returns true when it has handled Android's back action. Returns the function that unsubscribes. */
  subscribe(onPress: () => boolean): () => void;
}

export interface NetworkService {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

export interface SystemThemeService {
  /** Sets the theme of what the system draws: the keyboard, navigation bar and share sheet. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  api: ApiService;
  assets: AssetService;
  backButton: BackButtonService;
  baseMap: BaseMapService;
  databaseStorage: DatabaseStorage;
  fileCache: FileCacheService;
  location: LocationService;
  network: NetworkService;
  pdfView: PdfViewService;
  push: PushService;
  sharing: SharingService;
  systemTheme: SystemThemeService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
