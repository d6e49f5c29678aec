import { t } from '@lingui/core/macro';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { TypedField } from '@/components/forms/TypedField';
import { MONEY } from '@/components/forms/typedFields';
import { Text } from '@/components/ui/Text';
import { shareOf } from '@rules/money';

import type { ParsedLine, TypedLine } from '../draft/checkLine';
import { type Line, unitOf } from '../draft/line';
import { tally } from '../draft/tally';

interface Props {
  form: UseFormReturn<TypedLine, unknown, ParsedLine>;
  line: Line;
  onDone: () => void;
}

/** She types whichever figure the invoice gives, and the other is worked out. */
export function CostFields({ form: { control, setValue }, line, onDone }: Props) {
  const unit = unitOf(line);
  const { paid, cost } = tally(line);
  const isKnown = paid > 0 && cost !== undefined;
  const trailing = (
    <Text variant="detail" className="pt-3">
      {MONEY.suffix}
    </Text>
  );
  const fieldProps = {
    control,
    trailing,
    kind: MONEY,
    compact: true,
    className: 'flex-1',
    onSubmitEditing: onDone,
  };
  return (
    <View className="flex-row gap-1.5">
      <TypedField
        {...fieldProps}
        name="price"
        label={t`Cost per ${unit}`}
        placeholder={isKnown ? MONEY.write(shareOf(cost, 1, paid)) : undefined}
        onChangeText={() => setValue('amount', '')}
      />
      <TypedField
        {...fieldProps}
        name="amount"
        label={t`Line total`}
        placeholder={isKnown ? MONEY.write(cost) : undefined}
        onChangeText={() => setValue('price', '')}
      />
    </View>
  );
}
