import { View } from 'react-native';

import { type ChoiceProps, choiceText } from './choice';
import { Text } from './Text';
import { Touch } from './Touch';

export function Segments<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-inset bg-key">
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touch
            key={String(choice.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(choice.value)}
            className="min-h-11 min-w-11 flex-auto p-[3px]"
          >
            <View
              // Android loses the corner radius of a flattened view whose background becomes opaque.
              collapsable={false}
              className={`grow items-center justify-center rounded-[13px] px-1.5 ${selected ? 'bg-card' : 'bg-transparent'}`}
            >
              <Text variant="label" tone={selected ? 'ink' : 'muted'} className="text-center">
                {choiceText(choice)}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
