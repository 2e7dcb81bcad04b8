import { addListener, type EventSubscription } from 'expo-media-library';
import { AppState } from 'react-native';

import type { PhotoPermission } from '@/services/photo-library';

import { canReadPhotos, getPhotoPermission } from './photo-permission';

/** One capture or iCloud sync produces many events, and each notification reloads the picker. */
const NOTIFICATION_DELAY_MS = 500;

export interface ChangeObserver {
  subscribe(listener: () => void): () => void;
  scheduleNotification(): void;
  /** Observes the library while `permission` allows it, and returns `permission`. */
  updatePermission(permission: PhotoPermission): PhotoPermission;
}

/** Reports changes of the library and of the app's access to it. Lives as long as the app. */
export function createChangeObserver(): ChangeObserver {
  const listeners = new Set<() => void>();
  let lastPermission: PhotoPermission | null = null;
  let librarySubscription: EventSubscription | null = null;
  let isNotificationScheduled = false;

  function scheduleNotification(): void {
    if (isNotificationScheduled) return;
    isNotificationScheduled = true;
    setTimeout(() => {
      isNotificationScheduled = false;
      for (const listener of [...listeners]) listener();
    }, NOTIFICATION_DELAY_MS);
  }

  function updatePermission(permission: PhotoPermission): PhotoPermission {
    if (permission === lastPermission) return permission;
    if (lastPermission !== null) scheduleNotification();
    lastPermission = permission;
    librarySubscription?.remove();
    librarySubscription = canReadPhotos(permission) ? addListener(scheduleNotification) : null;
    return permission;
  }

  function refreshPermission(): void {
    getPhotoPermission().then(updatePermission, console.error);
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    refreshPermission();
    // Android sends no event when the limited selection is edited in Settings.
    if (lastPermission === 'limited') scheduleNotification();
  });

  return {
    scheduleNotification,
    updatePermission,
    subscribe(listener) {
      listeners.add(listener);
      refreshPermission();
      return () => listeners.delete(listener);
    },
  };
}
