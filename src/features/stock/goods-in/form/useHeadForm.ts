import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { useZodForm } from '@/components/forms/useZodForm';

import { headFormOf, type ParsedHead } from '../draft/receiptOf';
import type { DraftStore, Head } from '../draft/store';

export type HeadControl = Control<Head, unknown, ParsedHead>;

/** The form of the supplier and the invoice. It starts from the draft, and writes every change back. */
export function useHeadForm(draft: DraftStore) {
  const form = useZodForm(useStore(draft, headFormOf), draft.getState().head);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.setState({ head: { ...values } }),
      }),
    [subscribe, draft],
  );
  return form;
}
