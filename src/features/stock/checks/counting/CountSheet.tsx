import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeLimit } from '@/lib/refusals/common';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';

import { NumberPad } from './NumberPad';
import { TallyFields } from './TallyFields';
import { usePad } from './usePad';
import { ReservedNotice } from '../../lots/ReservedNotice';
import type { ShelvedLot } from '../../lots/shelvedLots';
import { CountFigures } from '../CountFigures';
import { setCount, useCheck } from '../draft';

interface Props {
  shelved: ShelvedLot;
  /** Moves the sheet on to the lot below, when there is one. */
  onNext?: () => void;
  onClose: () => void;
}

export function CountSheet({ shelved, onNext, onClose }: Props) {
  const { product, lot } = shelved;
  const saved = useCheck(({ counts }) => counts[lot.id]);
  const { count, tally, size, overLimit, press, activate } = usePad(shelved, saved);

  const saveAnd = (leave: () => void) => () => {
    if (count !== saved) setCount(lot.id, count);
    leave();
  };
  // A stray tap beside the sheet must not lose a count, and one closed on purpose must not force it.
  const dismiss = saveAnd(() => {
    if (count !== saved) showToast(count ? t`Count kept` : t`Count removed`, () => setCount(lot.id, saved));
    onClose();
  });

  return (
    <Sheet title={product.name} subtitle={describeLot(lot)} onClose={dismiss}>
      {lot.qty_reserved > 0 && <ReservedNotice {...shelved} advice={t`Count that too.`} />}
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
      <View className="flex-row gap-1.5">
        <Button
          className="flex-1"
          look={onNext ? 'tinted' : 'primary'}
          label={t`Done`}
          onPress={saveAnd(onClose)}
        />
        {onNext && <Button className="flex-1" label={t`Next lot`} onPress={saveAnd(onNext)} />}
      </View>
    </Sheet>
  );
}
