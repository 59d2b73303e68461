import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppContext';

import { describeError } from './useErrorText';

const TOAST_DURATION_MS = 3500;

export function useShowToast(): (text: string) => void {
  return useAppServices().toastStore.getState().showToast;
}

export function useShowError(): (error: Error) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback((error) => showToast(describeError(t, error)), [showToast, t]);
}

/** Returns the current toast's text, announces it to screen readers, and hides it after its duration. */
export function useToastText(): string | undefined {
  const { adapters, toastStore } = useAppServices();
  const { toast, hideToast } = useStore(toastStore);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    return adapters.clock.setTimeout(hideToast, TOAST_DURATION_MS);
  }, [adapters, hideToast, toast]);
  return toast?.text;
}
