import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load } from 'exifreader';

import type { Size } from '../geometry/types';
import { type Coordinates, parseCaptureTime, toCoordinates } from './metadata';

export interface FileTags {
  /** Size in the file's header, turned by the EXIF orientation. Null without a readable header. */
  readonly size: Size | null;
  /** EXIF orientation in 1..8. */
  readonly orientation: number;
  readonly takenAt: string | null;
  readonly gps: Coordinates | null;
  readonly hasP3Profile: boolean;
}

// Workers and Hermes have no DOMParser, which exifreader needs for XMP.
const domParser = new DOMParser({ onError: onErrorStopParsing });

/** Reads the metadata of an image file. Throws when `buffer` is not an image. */
export function readFileTags(buffer: ArrayBuffer): FileTags {
  const { file, pngFile, riff, gif, exif, iptc, xmp, gps, icc } = load(buffer, {
    expanded: true,
    domParser,
  });
  const header = pngFile ?? gif ?? file;
  const width = Number((riff?.ImageWidth ?? header?.['Image Width'])?.value);
  const height = Number((riff?.ImageHeight ?? header?.['Image Height'])?.value);
  const orientation = Number(exif?.Orientation?.value ?? 1);
  const isTransposed = [5, 6, 7, 8].includes(orientation);
  const size = isTransposed ? { width: height, height: width } : { width, height };
  return {
    size: width > 0 && height > 0 ? size : null,
    orientation,
    takenAt: parseCaptureTime(
      exif?.DateTimeOriginal?.description,
      `${iptc?.['Date Created']?.description}T${iptc?.['Time Created']?.description}`,
      xmp?.DateCreated?.description,
      xmp?.DateTimeOriginal?.description,
    ),
    gps: toCoordinates(gps?.Latitude, gps?.Longitude),
    hasP3Profile: /P3/.test(icc?.['ICC Description']?.description ?? ''),
  };
}
