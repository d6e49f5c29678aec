import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useToday } from '@/hooks/useToday';
import { daysBetween } from '@/lib/clock';
import { type DateRange, type RangeChoice, rangeOf, type RangePreset } from '@/lib/dateRange';
import { day } from '@contracts/fields';

import { CalendarButton } from './CalendarButton';
import { Fields } from './Fields';
import { TypedField } from './TypedField';
import { DAY, typed } from './typedFields';
import { useZodForm } from './useZodForm';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';

const rangeWithin = (mostDays: number) =>
  z
    .object({ from: typed(DAY, day), to: typed(DAY, day) })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: () => t`The last day is before the first.` })
    .refine(({ from, to }) => daysBetween(from, to) < mostDays, {
      path: ['to'],
      error: () => t`Choose at most ${mostDays} days.`,
    });

interface FormProps {
  range: DateRange;
  mostDays: number;
  onPick: (range: DateRange) => void;
}

function RangeForm({ range, mostDays, onPick }: FormProps) {
  const { control, handleSubmit, setValue } = useZodForm(rangeWithin(mostDays), {
    from: DAY.write(range.from),
    to: DAY.write(range.to),
  });
  const texts = useWatch({ control });
  const submit = handleSubmit((picked) => onPick(picked));
  const labels = { from: t`First day`, to: t`Last day` };
  return (
    <Fields onSubmit={submit}>
      {(['from', 'to'] as const).map((end) => (
        <TypedField
          key={end}
          control={control}
          name={end}
          kind={DAY}
          label={labels[end]}
          trailing={
            <CalendarButton
              day={DAY.read(texts[end] ?? '').value ?? range[end]}
              onPick={(picked) => setValue(end, DAY.write(picked), { shouldValidate: true })}
            />
          }
        />
      ))}
      <Button label={t`Apply`} onPress={submit} />
    </Fields>
  );
}

interface Props {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
  /** The longest range that can be chosen. */
  mostDays?: number;
}

/** Presets and a range of her own. `rangeOf(value, today)` gives the days. */
export function DateRangeChips({ value, onChange, mostDays = Infinity }: Props) {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const pick = (choice: RangeChoice | 'custom') => {
    setChoosing(choice === 'custom');
    if (choice !== 'custom') onChange(choice);
  };
  return (
    <>
      <Chips<RangePreset | 'custom'>
        value={typeof value === 'string' ? value : 'custom'}
        onChange={pick}
        choices={[
          { value: 'today', label: t`Today` },
          { value: 'week', label: t`7 days` },
          { value: 'month', label: t`This month` },
          { value: 'custom', label: t`Choose dates` },
          { value: 'lastMonth', label: t`Last month` },
          { value: 'year', label: t`This year` },
        ]}
      />
      {choosing && (
        <Sheet title={t`Choose dates`} onClose={() => setChoosing(false)}>
          <RangeForm range={rangeOf(value, today)} mostDays={mostDays} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
