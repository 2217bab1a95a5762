import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './Banner';

export type ShowToast = (message: string, action?: Action) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

/** Returns a function that awaits a storage write, shows a toast when it fails, and resolves to whether it succeeded. */
export function useWriteGuard(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (write) => {
    try {
      await write;
      return true;
    } catch {
      showToast(t('common.saveFailed'));
      return false;
    }
  };
}
