import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastState {
  /** A new object for each toast, so that repeating a text restarts its timer. */
  toast: { text: string } | null;
  showToast: (text: string) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((setState) => ({
    toast: null,
    showToast: (text) => setState({ toast: { text } }),
    hideToast: () => setState({ toast: null }),
  }));
}
