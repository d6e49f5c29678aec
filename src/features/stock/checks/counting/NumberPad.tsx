import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';

import type { PadKey } from './tally';

const KEYS: PadKey[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['clear', 0, 'erase'],
];

function faceOf(key: PadKey) {
  if (key === 'erase') return <Icon name="backspace-outline" size={24} />;
  return key === 'clear' ? <Text variant="row">{t`Blank`}</Text> : <Text variant="title">{key}</Text>;
}

export const NumberPad = memo(function NumberPad({ onKey }: { onKey: (key: PadKey) => void }) {
  return (
    <View className="gap-1.5">
      {KEYS.map((row) => (
        <View key={row[0]} className="flex-row gap-1.5">
          {row.map((key) => (
            <Touch
              key={key}
              aria-label={key === 'erase' ? t`Erase a digit` : undefined}
              onPress={() => onKey(key)}
              className={`min-h-12 flex-1 items-center justify-center rounded-key ${typeof key === 'number' ? 'bg-key' : 'bg-inset'}`}
            >
              {faceOf(key)}
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
});
