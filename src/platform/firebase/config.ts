export interface FirebaseEndpoints {
  readonly authUrl: string;
  readonly firestoreUrl: string;
  readonly functionsUrl: string;
}

export interface FirebaseConfig {
  readonly apiKey: string;
  readonly projectId: string;
  /** Addresses to use instead of Google's hosts. */
  readonly endpoints?: FirebaseEndpoints;
}

/** Returns null for a build without a Firebase project. Expo inlines the variables at build time. */
export function readFirebaseConfig(): FirebaseConfig | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return apiKey && projectId ? { apiKey, projectId } : null;
}
