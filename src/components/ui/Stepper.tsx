import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { describeLimit } from '@/lib/refusals/common';
import { readWhole } from '@/lib/typed/numbers';
import { showToast } from '@/store/toast';
import { color, font } from '@/theme/tokens';
import { LIMITS } from '@contracts/limits';

import { Icon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';
import { Touch } from './Touch';

const KEY = 'h-11 w-11 items-center justify-center rounded-key bg-key';
const DIGIT_WIDTH = 13;

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  unit: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Zero takes the row away, so a typed zero waits until the field is left. */
  zeroRemoves?: boolean;
  /** The − key goes from this value straight to 0. */
  minNonZero?: number;
}

/** A quantity with − and + keys, which can also be typed. */
export function Stepper({
  name,
  unit,
  value,
  onChange,
  min = 0,
  max = LIMITS.quantity,
  zeroRemoves,
  minNonZero,
}: Props) {
  const [typing, setTyping] = useState<{ text: string; before: number } | null>(null);
  const text = typing?.text ?? formatNumber(value);

  const read = (typed: string) => {
    const qty = readWhole(typed).value;
    return qty !== undefined && qty >= min && qty <= max ? qty : undefined;
  };
  const step = (by: number) => {
    haptics.tap();
    setTyping(null);
    onChange(value + by);
  };
  // A tap on the main button doesn't blur the field, so a number counts as soon as it is typed.
  const type = (typed: string) => {
    const before = typing?.before ?? value;
    setTyping({ text: typed, before });
    const qty = read(typed) ?? before;
    if (qty !== value && !(qty === 0 && zeroRemoves)) onChange(qty);
  };
  const finishTyping = () => {
    setTyping(null);
    if (!typing?.text) return;
    const qty = read(typing.text);
    if (qty === undefined) showToast(describeLimit({ limit: 'quantity', min, max }));
    else if (qty !== value) onChange(qty);
  };

  return (
    <View className="flex-row items-center">
      <Touch
        aria-label={t`Fewer: ${name}`}
        disabled={value <= min}
        onPress={() => step(value === minNonZero ? -value : -1)}
        className={KEY}
      >
        <Icon name="remove" />
      </Touch>
      <View className="items-center px-0.5">
        <Input
          aria-label={t`Quantity: ${name}`}
          value={text}
          onChangeText={type}
          onBlur={finishTyping}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={9}
          maxFontSizeMultiplier={1.15}
          style={{
            width: Math.max(44, text.length * DIGIT_WIDTH),
            height: 44,
            paddingBottom: 14,
            textAlign: 'center',
            fontFamily: font.bold,
            fontSize: 17,
            color: typing && read(text) === undefined ? color.danger : color.ink,
          }}
        />
        <View className="pointer-events-none -mt-4 max-w-16">
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {unit}
          </Text>
        </View>
      </View>
      <Touch aria-label={t`More: ${name}`} disabled={value >= max} onPress={() => step(1)} className={KEY}>
        <Icon name="add" />
      </Touch>
    </View>
  );
}
