import type { FirebaseEndpoints } from '@/platform/firebase/config';

/** A `demo-` project id makes the Firebase CLI refuse every real service. */
export const DEMO_FIREBASE_CONFIG = { apiKey: 'demo-api-key', projectId: 'demo-beatlock' } as const;

export const STATUS_PATH = '/chat-backend/status';
/** Followed by a storage path. PUT stores the file, DELETE deletes it, POST returns a playable path. */
export const VIDEOS_PATH = '/chat-backend/videos';

export interface MailMessage {
  readonly id: number;
  readonly recipient: string;
  readonly subject: string;
  readonly text: string;
}

export interface BackendStatus {
  /** Explains why Chats does not work. Null once the emulators are up. */
  readonly problem: string | null;
  /** Newest first. */
  readonly messages: readonly MailMessage[];
}

export function getProxiedEndpoints(origin: string): FirebaseEndpoints {
  const functionsUrl = `${origin}/${DEMO_FIREBASE_CONFIG.projectId}/us-central1`;
  return { authUrl: origin, firestoreUrl: origin, functionsUrl };
}

/** Returns an empty status when `origin` has no backend, as when a static server hosts the build. */
export function fetchBackendStatus(origin: string): Promise<BackendStatus> {
  return fetch(origin + STATUS_PATH)
    .then((response) => response.json() as Promise<BackendStatus>)
    .catch(() => ({ problem: null, messages: [] }));
}
