import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type ChoiceProps, choiceText } from './choice';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function Chip({ label, selected, onPress, onLayout }: ChipProps) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      onLayout={onLayout}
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

/** A filter: one line of chips that scrolls out to the screen's edges and centers the selected chip. */
export function Chips<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState<number>();
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(value)];

  useEffect(() => {
    if (!selectedCenter || !viewportWidth) return;
    const x = Math.max(0, selectedCenter - viewportWidth / 2);
    scrollView.current?.scrollTo({ x, animated: !reducedMotion });
  }, [selectedCenter, viewportWidth, reducedMotion]);

  const saveChipCenter = (chipKey: string, { x, width }: LayoutRectangle) =>
    setChipCenters((centers) => ({ ...centers, [chipKey]: x + width / 2 }));

  return (
    <View className="-mx-5" onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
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
            onLayout={({ nativeEvent }) => saveChipCenter(String(choice.value), nativeEvent.layout)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
