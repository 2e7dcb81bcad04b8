import type { FileTransfer } from '../sharedVideoStore.fake';

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

export const fileTransfer: FileTransfer = {
  async putFile(url, localUri, options) {
    return (await fetch(url, { ...options, method: 'PUT', body: await fetchBlob(localUri) }))
      .status;
  },
  downloadFile: async (url) => URL.createObjectURL(await fetchBlob(url)),
};
