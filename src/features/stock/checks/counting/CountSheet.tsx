import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/store/toast';

import { CountPad } from './CountPad';
import { ReservedNotice } from '../../lots/ReservedNotice';
import type { ShelvedLot } from '../../lots/shelvedLots';
import { setCount, useCheck } from '../draft';

interface Props {
  shelved: ShelvedLot;
  /** Moves the sheet on to the lot below, when there is one. */
  onNext?: () => void;
  onClose: () => void;
}

export function CountSheet({ shelved, onNext, onClose }: Props) {
  const { product, lot } = shelved;
  const savedCount = useCheck(({ counts }) => counts[lot.id]);
  // A ref and not state, so that a key re-renders only the pad and not the bottom sheet around it.
  const padCount = useRef(savedCount);

  const saveCount = (afterSave: () => void) => {
    if (padCount.current !== savedCount) setCount(lot.id, padCount.current);
    afterSave();
  };
  // Dismissal may be accidental or deliberate, so it saves the count and offers undo.
  const dismissSheet = () => {
    if (padCount.current !== savedCount) {
      showToast(padCount.current ? t`Count kept` : t`Count removed`, () => setCount(lot.id, savedCount));
    }
    saveCount(onClose);
  };

  return (
    <Sheet title={product.name} subtitle={describeLot(lot)} onClose={dismissSheet}>
      {lot.qty_reserved > 0 && <ReservedNotice {...shelved} advice={t`Count that too.`} />}
      <CountPad
        shelved={shelved}
        savedCount={savedCount}
        onChange={(count) => {
          padCount.current = count;
        }}
      />
      <View className="flex-row gap-1.5">
        <Button
          className="flex-1"
          look={onNext ? 'tinted' : 'primary'}
          label={t`Done`}
          onPress={() => saveCount(onClose)}
        />
        {onNext && <Button className="flex-1" label={t`Next lot`} onPress={() => saveCount(onNext)} />}
      </View>
    </Sheet>
  );
}
