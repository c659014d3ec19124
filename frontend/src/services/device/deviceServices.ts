import { Appearance } from 'react-native';

import type { Services } from '../services';
import { deviceApi } from './api';
import { deviceAssets } from './assets';
import { deviceBackButton } from './backButton';
import { deviceBaseMap } from './baseMap';
import { deviceDatabaseStorage } from './databaseStorage';
import { deviceFileCache } from './fileCache';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { devicePdfView } from './pdfView';
import { deviceSharing } from './sharing';

/** Each entry point adds `push`: remote push needs credentials that a development build lacks. */
export const deviceServices: Omit<Services, 'push'> = {
  api: deviceApi,
  assets: deviceAssets,
  backButton: deviceBackButton,
  baseMap: deviceBaseMap,
  databaseStorage: deviceDatabaseStorage,
  fileCache: deviceFileCache,
  location: deviceLocation,
  network: deviceNetwork,
  pdfView: devicePdfView,
  sharing: deviceSharing,
  systemTheme: { setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme) },
};
