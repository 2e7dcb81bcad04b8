import { fileTransfer } from './chat/file-transfer.web';
import { describeSharedVideoStore } from './chat/testing/shared-video-store-contract';
import { getBackendUrl } from './chat/testing/backend-client';
import { createFakeSharedVideoStore } from './sharedVideoStore.fake';

describeSharedVideoStore('the dev store', {
  createStore: (user) =>
    createFakeSharedVideoStore(
      getBackendUrl(),
      { getIdToken: async () => user?.idToken ?? '' },
      fileTransfer,
    ),
  writeLocalFile: async (bytes) => URL.createObjectURL(new Blob([bytes])),
  readLocalFile: async (localUri) => (await fetch(localUri)).arrayBuffer(),
});
