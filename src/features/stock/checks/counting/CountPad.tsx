import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { describeLimit } from '@/lib/refusals/common';
import { LIMITS } from '@contracts/limits';

import { NumberPad } from './NumberPad';
import { TallyFields } from './TallyFields';
import { usePad } from './usePad';
import type { ShelvedLot } from '../../lots/shelvedLots';
import { CountFigures } from '../CountFigures';
import type { Count } from '../draft';

interface Props {
  shelved: ShelvedLot;
  savedCount: Count | undefined;
  /** Receives the count on display: `savedCount` at first, then the result of each key. */
  onChange: (count: Count | undefined) => void;
}

export function CountPad({ shelved, savedCount, onChange }: Props) {
  const { product, lot } = shelved;
  const { count, tally, size, overLimit, press, activate } = usePad(shelved, savedCount);
  useEffect(() => onChange(count), [count, onChange]);

  return (
    <>
      {count && count.tally !== tally && (
        <Notice
          tone="info"
          icon="time-outline"
          message={t`This lot has changed since. Its count still stands, and typing starts a new one.`}
        />
      )}
      {overLimit && (
        <Notice tone="danger" message={describeLimit({ limit: 'quantity', min: 0, max: LIMITS.quantity })} />
      )}
      <View aria-live="polite">
        <CountFigures
          system={count?.system ?? lot.qty_on_hand}
          counted={count?.counted}
          unit={product.unit}
        />
      </View>
      <TallyFields product={product} tally={tally} active={size} onActivate={activate} />
      <NumberPad onKey={press} />
    </>
  );
}
