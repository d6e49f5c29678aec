import { View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { color, tint } from '@/theme/tokens';

import { type LineKind, lineKinds, linesOfKind, type PreviewLine } from './lines';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  lines: PreviewLine[];
  value: LineKind;
  onChange: (kind: LineKind) => void;
}

/** The count of each kind of row, which is also the list's filter. */
export function KindTiles({ lines, value, onChange }: Props) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {lineKinds().map(({ kind, label, tone }) => {
        const count = linesOfKind(lines, kind).length;
        const chosen = kind === value;
        return (
          <Touch
            key={kind}
            role="radio"
            aria-checked={chosen}
            aria-label={`${label}: ${formatNumber(count)}`}
            onPress={() => onChange(kind)}
            className="grow basis-[30%]"
          >
            <View
              className="grow items-center rounded-inset border-2 border-card bg-card px-1 py-2"
              style={chosen && { backgroundColor: tint(tone), borderColor: color[tone] }}
            >
              <Text variant="title" tone={count ? tone : 'muted'} figures>
                {formatNumber(count)}
              </Text>
              <Text variant="pill" tone={chosen ? tone : 'muted'} className="text-center">
                {label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
