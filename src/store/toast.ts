import { create } from 'zustand';

import { describeError } from '@/lib/refusals/describeError';

interface Toast {
  message: string;
  undo?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing message, with an Undo button when `undo` is given. */
export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { message, undo } });

/** For a command that has no form to show its failure in. */
export const toastError = (error: unknown) => showToast(describeError(error));

export const hideToast = () => useToast.setState({ toast: null });
