import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useZodForm } from '@/components/forms/useZodForm';

import { CostFields } from './CostFields';
import { LotFields } from './LotFields';
import { lineForm, typedPartOf } from '../draft/checkLine';
import { type Line, unitOf } from '../draft/line';
import type { DraftStore } from '../draft/store';

interface Props {
  draft: DraftStore;
  line: Line;
  opening: boolean;
  /** The keyboard's next key has left the last field. */
  onDone: () => void;
}

/** An open line's own form. It starts from the draft, and writes every change back. */
export function LineFields({ draft, line, opening, onDone }: Props) {
  const form = useZodForm(lineForm, typedPartOf(line, opening));
  const { control, subscribe, trigger, setFocus } = form;
  const { key, lots, showsCost, wantsFocus } = line;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form changes its values in place, so the draft takes copies.
        callback: ({ values: { lots, price, amount } }) =>
          draft.patch(key, { lots: lots.map((lot) => ({ ...lot })), price, amount }),
      }),
    [subscribe, draft, key],
  );

  useEffect(() => {
    if (line.showsErrors) void trigger();
  }, [line, trigger]);

  const focusLastLot = useEffectEvent(() => {
    setFocus(`lots.${lots.length - 1}.${lots.at(-1)?.lot_no ? 'qty' : 'lot_no'}`);
    draft.patch(key, { wantsFocus: false });
  });
  useEffect(() => {
    if (wantsFocus) focusLastLot();
  }, [wantsFocus]);

  const leaveLot = (place: number) => {
    if (lots[place + 1]) setFocus(`lots.${place + 1}.lot_no`);
    else if (showsCost) setFocus('price');
    else onDone();
  };

  return (
    <View className="gap-2">
      {lots.map(({ free }, place) => (
        <LotFields
          key={place}
          {...{ control, place, free }}
          unit={unitOf(line)}
          onDone={() => leaveLot(place)}
        />
      ))}
      {showsCost && <CostFields form={form} line={line} onDone={onDone} />}
    </View>
  );
}
