import { create } from 'zustand';
import { describeError } from '../utils/errors';

export interface ToastMessage {
  tone: 'success' | 'danger' | 'info';
  text: string;
  /** A second line, below `text`. */
  detail?: string;
  onPress?: () => void;
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(text: string, options: Partial<Omit<ToastMessage, 'text'>> = {}): void {
  useToastStore.setState({ toast: { tone: 'success', text, ...options } });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { tone: 'danger' });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
