import { create } from 'zustand';

const VISIBLE_MS = 6000;

interface Toast {
  message: string;
  undo?: () => void;
}

export const useToast = create<Toast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState(null, true);
}

export function showToast(message: string, undo?: () => void): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, VISIBLE_MS);
  useToast.setState({ message, undo }, true);
}

export function undoToast(): void {
  const toast = useToast.getState();
  hideToast();
  toast?.undo?.();
}
