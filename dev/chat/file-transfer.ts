import { File, Paths } from 'expo-file-system';

import type { FileTransfer } from '../sharedVideoStore.fake';

export const fileTransfer: FileTransfer = {
  async putFile(url, localUri, options) {
    return (await new File(localUri).upload(url, { ...options, httpMethod: 'PUT' })).status;
  },
  async downloadFile(url) {
    return (await File.downloadFileAsync(url, new File(Paths.cache, Paths.basename(url)))).uri;
  },
};
