import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  actionLabel?: string;
}

/** Resolves to true when the action is pressed, and to false when the toast expires or is replaced. */
export type ShowToast = (options: ToastOptions) => Promise<boolean>;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
