import { create } from 'zustand';

interface Toast {
  message: string;
  undo?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing message, with an Undo button when `undo` is given. */
export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { message, undo } });

export const hideToast = () => useToast.setState({ toast: null });
