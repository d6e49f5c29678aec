import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeLimit } from '@/lib/refusals/common';
import { dropDraft, readDraft, saveDraft } from '@/store/drafts';
import { commonRefusals } from '@contracts/refusal';

const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return t`Fill this in.`;
  const bounds = issue.code === 'custom' && commonRefusals.out_of_bounds.safeParse(issue.params).data;
  if (bounds) return describeLimit(bounds);
  if (issue.code === 'invalid_format' && issue.format === 'email') return t`Enter an e-mail address.`;
  if (issue.code === 'invalid_format' && issue.format === 'tax_code') {
    return t`A tax code has 10 digits (and 3 more for a branch) or 12 digits.`;
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    const fewest = Number(issue.minimum);
    return t`Use at least ${fewest} characters.`;
  }
  return t`Check this value.`;
};

/**
 * A form checked by a zod schema, with its errors in the user's language. With a `draft` name, what was
 * typed survives a restart until `discardDraft` is called.
 */
export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  initial: DefaultValues<Typed>,
  draft?: string,
  draftOf: (values: Typed) => object = (values) => values,
) {
  const [restored] = useState(() => (draft ? readDraft(draft, z.looseObject({})) : undefined));
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: { ...initial, ...restored },
  });

  const stopSaving = useRef<() => void>(undefined);
  const { subscribe } = form;
  const toDraft = useEffectEvent(draftOf);
  useEffect(() => {
    if (!draft) return;
    stopSaving.current = subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft(draft, toDraft(values)),
    });
    return stopSaving.current;
  }, [draft, subscribe]);

  /** Ends the draft: call it when the form has been sent, or thrown away. */
  const discardDraft = () => {
    stopSaving.current?.();
    if (draft) dropDraft(draft);
  };
  return { ...form, discardDraft, wasRestored: restored !== undefined };
}
