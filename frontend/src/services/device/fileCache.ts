import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileCacheService } from '../fileCache';

const FILES_PATH = 'pdf/files';

/** expo-image reports no cache size. These are the default directories of its loaders, Glide and SDWebImage. */
const IMAGE_DIRECTORY_NAMES = ['image_manager_disk_cache', 'com.hackemist.SDImageCache'];

/** The OS can delete a cache directory at any time, so each use creates it again. */
function createCacheDirectory(relativePath: string): Directory {
  const directory = new Directory(Paths.cache, relativePath);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Holds the viewer page and, in a subdirectory, the files that it opens. */
export function getPdfRootDirectory(): Directory {
  return createCacheDirectory('pdf');
}

function getFilesDirectory(): Directory {
  return createCacheDirectory(FILES_PATH);
}

function getFile(fileName: string): File {
  return new File(getFilesDirectory(), fileName);
}

export const deviceFileCache: FileCacheService = {
  listFiles: async () =>
    getFilesDirectory()
      .list()
      .map(({ name, size }) => ({ name, byteCount: size ?? 0 })),

  getFileUri: (fileName) => new File(Paths.cache, FILES_PATH, fileName).uri,

  async downloadFile(url, fileName, { signal, onProgress }) {
    await File.downloadFileAsync(url, getFile(fileName), {
      idempotent: true,
      signal,
      // `totalBytes` is -1 when the server sends no length.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress({ receivedByteCount: bytesWritten, totalByteCount: totalBytes > 0 ? totalBytes : null }),
    });
  },

  async readBytes(fileName, offset, length) {
    const handle = getFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  computeSha256: (fileName) => getFile(fileName).digest('SHA-256'),

  renameFile: (fileName, newFileName) => getFile(fileName).move(getFile(newFileName), { overwrite: true }),

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  sharePdf: (fileName, title) =>
    shareAsync(getFile(fileName).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),

  getImageByteCount: async () =>
    IMAGE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter(({ exists }) => exists)
      .reduce((byteCount, { size }) => byteCount + (size ?? 0), 0),

  async clearImages() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
