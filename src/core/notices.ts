import { createEmitter, type Emitter } from '../utils/createEmitter';
import { getUserMessage, logUnexpectedError } from '../utils/userError';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => Promise<unknown> | void };
}

/** Short messages for the user, shown as toasts while the app is on screen. */
export interface Notices {
  showNotice(message: string, action?: Notice['action']): void;
  /** Tells the user that an action failed, and logs `error` unless it is a `UserError`. */
  showError(error: unknown): void;
  subscribe: Emitter<Notice>['subscribe'];
}

export function createNotices(isMuted: () => boolean): Notices {
  const { emit, subscribe } = createEmitter<Notice>();

  function showNotice(message: string, action?: Notice['action']): void {
    if (!isMuted()) emit({ message, action });
  }

  return {
    subscribe,
    showNotice,
    showError(error) {
      logUnexpectedError(error);
      showNotice(getUserMessage(error));
    },
  };
}
