import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type ChoiceProps, choiceText } from './choice';
import { Text } from './Text';
import { Touch } from './Touch';

function Chip({ label, selected, onPress }: { label: string; selected: boolean; onPress: () => void }) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center"
    >
      <View className={`rounded-full px-3.5 py-2.5 ${selected ? 'bg-accent' : 'bg-card'}`}>
        <Text variant="label" tone={selected ? 'white' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** A filter: one line of chips that scrolls out to the screen's edges. `children` adds chips at the end. */
export function Chips<Value>({
  choices,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & { children?: ReactNode }) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choiceText(choice)}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
        {children}
      </ScrollView>
    </View>
  );
}
