import { t } from '@lingui/core/macro';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { WHOLE } from '@/components/forms/typedFields';

import type { ParsedLine, TypedLine } from '../draft/checkLine';
import { EXPIRY } from '../draft/line';

interface Props {
  control: Control<TypedLine, unknown, ParsedLine>;
  place: number;
  unit: string;
  free: boolean;
  onDone: () => void;
}

/** Lot, expiry and quantity side by side. On a narrow phone the quantity drops to a row of its own. */
export function LotFields({ control, place, unit, free, onDone }: Props) {
  const box = { control, compact: true, trailing: null };
  return (
    <Fields onSubmit={onDone}>
      <View className="flex-row flex-wrap gap-1.5">
        <TextField
          {...box}
          name={`lots.${place}.lot_no`}
          label={t`Lot no.`}
          autoCapitalize="characters"
          autoCorrect={false}
          className="grow-[2] basis-[82px]"
        />
        <TypedField
          {...box}
          name={`lots.${place}.expiry`}
          kind={EXPIRY}
          label={t`Expiry`}
          className="grow basis-[110px]"
        />
        <TypedField
          {...box}
          name={`lots.${place}.qty`}
          kind={WHOLE}
          label={free ? t`Free ${unit}` : t`Qty, ${unit}`}
          selectTextOnFocus
          className="grow basis-[82px]"
        />
      </View>
    </Fields>
  );
}
