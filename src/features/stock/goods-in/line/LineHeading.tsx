import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill, Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { describeItem } from '@/lib/describePack';

import { describeArrival, describeShortfall, describeTypedLot } from './lineWords';
import { type Line, nameLine } from '../draft/line';
import { countOf } from '../draft/tally';

interface Props {
  line: Line;
  isReady: boolean;
  onPress: () => void;
}

/** A line's name and what it comes to. Folded, it is all that shows of the line. */
export function LineHeading({ line, isReady, onPress }: Props) {
  const { item, product, folded } = line;
  const detail = item ? describeItem(item) : product?.detail;
  const arrival = describeArrival(line);
  const shortfall = folded && describeShortfall(line);
  return (
    <Touch aria-expanded={!folded} onPress={onPress} className="min-h-11 flex-row items-center gap-2.5">
      <View role="img" aria-label={isReady ? t`Checked` : t`To fill in`}>
        <Icon
          name={isReady ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isReady ? 'accent' : 'muted'}
          size={26}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="row">{nameLine(line)}</Text>
        {detail && !folded ? <Text variant="detail">{detail}</Text> : null}
        {arrival || !folded ? <Text variant="detail">{arrival || t`No quantity yet`}</Text> : null}
        {folded &&
          line.lots.filter(countOf).map((lot, place) => (
            <Text key={place} variant="detail">
              {describeTypedLot(lot)}
            </Text>
          ))}
        {shortfall ? (
          <Pills>
            <Pill tone="warning" label={shortfall} />
          </Pills>
        ) : null}
      </View>
      <Icon name={folded ? 'chevron-down' : 'chevron-up'} tone="muted" size={18} />
    </Touch>
  );
}
