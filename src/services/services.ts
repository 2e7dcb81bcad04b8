import type { ComponentType } from 'react';

import type { CacheStore } from '@/core/cache-store';
import type { SharedVideoStore } from '@/core/chat/shared-video-store';
import type { VideoFileStore, VideoWriter } from '@/core/export/types';
import type { Size } from '@/core/geometry/types';
import type { PlaceFinder } from '@/core/places/place-finder';
import type { SubjectRecognizer } from '@/core/recognition/types';
import type { ImageLookup, Rasterizer } from '@/core/scene/rasterizer';
import type { Scene } from '@/core/scene/types';
import type { Microphone } from '@/core/tempo/types';

import type { Billing } from './billing';
import type { ChatClient } from './chat-service';
import type { KeyValueStore } from './key-value-store';
import type { Unsubscribe } from './observer';
import type { PhotoLibrary } from './photo-library';

export interface SceneViewProps {
  readonly scene: Scene;
  /** Called only during the commit that changes a prop; the view keeps no image afterwards. */
  readonly getImage: ImageLookup;
  /** Layout size in points. The scene is scaled to it. */
  readonly size: Size;
}

export interface LegalLink {
  readonly label: string;
  readonly url: string;
}

/** Everything that differs between platforms. An entry point passes it to `registerApp`. */
export interface Services {
  readonly createId: () => string;
  /** Null until a vendor is chosen: the tier is then free. */
  readonly billing: Billing | null;
  readonly legalLinks: readonly LegalLink[];
  /** Null in a build without a Firebase project. */
  readonly chatClient: ChatClient | null;
  /** Null until a vendor is chosen: videos can then be neither sent nor played. */
  readonly sharedVideoStore: SharedVideoStore | null;
  /** Reports the current state, then each change. */
  readonly watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  readonly keyValueStore: KeyValueStore;
  readonly cacheStore: CacheStore;
  readonly photoLibrary: PhotoLibrary;
  readonly findPlaceName: PlaceFinder;
  readonly rasterizer: Rasterizer;
  readonly SceneView: ComponentType<SceneViewProps>;
  readonly subjectRecognizer: SubjectRecognizer;
  readonly microphone: Microphone;
  readonly videoWriter: VideoWriter;
  readonly videoFileStore: VideoFileStore;
  /** Keeps the screen on while `task` runs. */
  readonly keepScreenAwake: <Result>(task: () => Promise<Result>) => Promise<Result>;
}
