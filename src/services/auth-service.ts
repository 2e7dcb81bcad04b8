import type { Observer, Unsubscribe } from './observer';

export interface AuthUser {
  readonly id: string;
  readonly email: string;
  readonly isVerified: boolean;
}

/** Every promise rejects with an AppError, at the latest after CALL_TIMEOUT_MS. */
export interface AuthService {
  /** Reports the restored session first. Null means signed out. */
  watchUser(observer: Observer<AuthUser | null>): Unsubscribe;
  /** Lets a SharedVideoStore prove to its server who calls. */
  getIdToken(): Promise<string>;
  /** Creates an unverified account and signs in to it. */
  signUp(email: string, password: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}
