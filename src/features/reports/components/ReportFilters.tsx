import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { PickerTrigger } from '@/components/forms/PickerField';
import type { ChoiceProps } from '@/components/ui/choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { pharmacyTeam } from '@contracts/settings';

import { type Measure, measureName } from '../reportWords';

const ALL_EMPLOYEES = 'all';
const MEASURES: Measure[] = ['revenue', 'sale_count'];

function FilterPicker<Value extends string>(picker: ChoiceProps<Value> & { label: string }) {
  const selectedChoice = picker.choices.find(({ value }) => value === picker.value);
  return (
    <View className="max-w-[55%] shrink">
      <PickerTrigger {...picker}>
        <View className="min-h-11 flex-row items-center gap-1 px-1">
          <Text variant="row" tone="accent" numberOfLines={1} className="shrink">
            {selectedChoice?.label}
          </Text>
          <Icon name="chevron-down" tone="accent" size={16} />
        </View>
      </PickerTrigger>
    </View>
  );
}

export function MeasurePicker(props: Omit<ChoiceProps<Measure>, 'choices'>) {
  const choices = MEASURES.map((value) => ({ value, label: measureName(value) }));
  return <FilterPicker label={t`Show in the chart`} choices={choices} {...props} />;
}

/** `value` is a profile id, or undefined for all employees. */
export function EmployeePicker({ value, onChange }: Omit<ChoiceProps<string | undefined>, 'choices'>) {
  const members = useRead(pharmacyTeam, {}).data?.members ?? [];
  return (
    <FilterPicker
      label={t`Whose sales?`}
      choices={[
        { value: ALL_EMPLOYEES, label: t`All employees` },
        ...members.map(({ id, name, active }) => ({
          value: id,
          label: dotted(name, !active && t`Deactivated`),
        })),
      ]}
      value={value ?? ALL_EMPLOYEES}
      onChange={(selected) => onChange(selected === ALL_EMPLOYEES ? undefined : selected)}
    />
  );
}
