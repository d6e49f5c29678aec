import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from './useZodForm';

/** The fields that differ. Sending only these lets a colleague's edit of another field stand. */
export function changesTo<Values extends object>(before: object, values: Values) {
  const was = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(was.get(name))),
  ) as Partial<Values>;
}

/** The form of a record. Its draft holds only what was changed, so it never brings an old price back. */
export function useRecordForm<Typed extends { id: string }, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
  draft: string,
) {
  return useZodForm(schema, initial, draft, (values) => ({ ...changesTo(initial, values), id: values.id }));
}
