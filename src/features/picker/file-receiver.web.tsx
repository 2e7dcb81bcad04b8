import { useIsFocused } from 'expo-router';
import { type FileWithPath, fromEvent } from 'file-selector';
import {
  type ChangeEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { useShowToast } from '@/hooks/use-show-toast';

import { DropOverlay } from './drop-overlay';
import type { FileReceiverProps } from './file-receiver-props';

const DRAG_EVENT_TYPES = ['dragover', 'dragleave', 'drop'] as const;
/** Files that operating systems and photo managers put beside photos. */
const SIDECAR_NAME_PATTERN = /^\.|^(thumbs\.db|desktop\.ini)$|\.(aae|xmp)$/i;

/** A dropped file has no `webkitRelativePath`, from which the importer takes its album. */
function assignRelativePath(file: FileWithPath): File {
  const value = file.relativePath?.replace(/^\.?\//, '') ?? '';
  return Object.defineProperty(file, 'webkitRelativePath', { value, configurable: true });
}

/** Receives files from the browser's choosers and from a drop anywhere on the window. */
export function FileReceiver({ ref, onFiles }: FileReceiverProps): ReactElement {
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const directoryInputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);

  useImperativeHandle(ref, () => ({
    openChooser: (kind) => (kind === 'files' ? fileInputRef : directoryInputRef).current?.click(),
  }));

  function submitFiles(files: readonly File[]): void {
    const { compare } = new Intl.Collator('en', { numeric: true });
    onFiles(
      files
        .filter(
          (file) =>
            !(file.webkitRelativePath.includes('/') && SIDECAR_NAME_PATTERN.test(file.name)),
        )
        .sort((first, second) => compare(first.name, second.name)),
    );
  }

  function handleChange({ currentTarget: input }: ChangeEvent<HTMLInputElement>): void {
    if (input.files) submitFiles([...input.files]);
    // Otherwise choosing the same files again fires no event.
    input.value = '';
  }

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type !== 'drop') return;
    fromEvent(event).then(
      (items) => submitFiles(items.filter((item) => item instanceof File).map(assignRelativePath)),
      () => showToast('Those files couldn’t be read. Try Add photos instead.'),
    );
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of DRAG_EVENT_TYPES) {
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  }, [isFocused]);

  return (
    <>
      <input
        ref={fileInputRef}
        type="file"
        accept="image/*,.heic,.heif"
        multiple
        hidden
        onChange={handleChange}
      />
      <input
        ref={directoryInputRef}
        type="file"
        {...{ webkitdirectory: '' }}
        hidden
        onChange={handleChange}
      />
      {isDragging && <DropOverlay />}
    </>
  );
}
