import { t } from '@lingui/core/macro';
import { type Control, useController } from 'react-hook-form';

import { Fields } from '@/components/forms/Fields';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { goodsOutKind } from '@contracts/goodsOut';

import { causeChoices, type Reason, type TypedReason } from './reasons';
import { kindName } from '../goodsOutWords';

export function ReasonCard({ control }: { control: Control<TypedReason, unknown, Reason> }) {
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <>
      <Segments
        choices={goodsOutKind.options.map((value) => ({ value, label: kindName(value) }))}
        value={kind}
        onChange={onChange}
      />
      <Card>
        <Fields>
          <PickerField
            control={control}
            name="cause"
            label={t`Reason`}
            choices={causeChoices(kind)}
            compact
          />
          <TextField control={control} name="details" label={t`Details`} compact />
          {kind === 'return' && (
            <TextField
              control={control}
              name="supplier_name"
              label={t`Supplier (optional)`}
              autoCapitalize="words"
              compact
            />
          )}
        </Fields>
      </Card>
    </>
  );
}
