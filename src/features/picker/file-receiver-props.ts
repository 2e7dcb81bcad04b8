import type { Ref } from 'react';

export type FileChooserKind = 'files' | 'directory';

export interface FileReceiverHandle {
  openChooser(kind: FileChooserKind): void;
}

export interface FileReceiverProps {
  readonly ref: Ref<FileReceiverHandle>;
  onFiles(files: readonly File[]): void;
}
