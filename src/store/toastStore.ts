import { create } from 'zustand';

import { playHaptic } from '@/services/haptics';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, isError: false, action } });
}

export function showErrorToast(message: string, action?: ToastAction): void {
  playHaptic('error');
  useToastStore.setState({ toast: { message, isError: true, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
