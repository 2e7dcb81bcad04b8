import type { Services } from '@/services/services';

import { createSendStore, type SendStore } from './chat/send-store';
import { type ChatSessionStore, createChatSessionStore } from './chat/session-store';
import { createEntitlementStore, type EntitlementStore } from './entitlement-store';
import { createExportStore, type ExportStore } from './export-store';
import { completePendingMetadata } from './photo-metadata';
import { createProjectStore, type ProjectStore } from './project-store';
import { createRecognitionStore, type RecognitionStore } from './recognition-store';
import { createSelectionStore, type SelectionStore } from './selection-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createToastStore, type ToastStore } from './toast-store';

export interface Stores {
  readonly chatSends: SendStore;
  readonly chatSession: ChatSessionStore;
  readonly entitlement: EntitlementStore;
  readonly exports: ExportStore;
  readonly projects: ProjectStore;
  readonly recognition: RecognitionStore;
  readonly selection: SelectionStore;
  readonly settings: SettingsStore;
  readonly toasts: ToastStore;
}

export function createStores(services: Services): Stores {
  const entitlement = createEntitlementStore(services);
  const getTier = () => entitlement.getState().tier;
  const projects = createProjectStore(services, getTier);
  completePendingMetadata(services, projects);
  const chatSession = createChatSessionStore(services);
  return {
    chatSends: createSendStore(services, chatSession),
    chatSession,
    entitlement,
    exports: createExportStore(services, projects, getTier),
    projects,
    recognition: createRecognitionStore(services, projects),
    selection: createSelectionStore(services),
    settings: createSettingsStore(services),
    toasts: createToastStore(),
  };
}
