import { type FieldValues, useController } from 'react-hook-form';

import type { Bound } from './FieldFrame';
import { Toggle } from '../ui/Toggle';

export function ToggleField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...toggle
}: Bound<Values, Parsed> & { label: string; detail?: string; disabled?: boolean }) {
  const { field } = useController({ control, name });
  return <Toggle {...toggle} value={Boolean(field.value)} onChange={field.onChange} />;
}
