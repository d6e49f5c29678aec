import { plural, t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useOnline } from '@/hooks/useOnline';
import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/lib/format';
import { isExpired } from '@rules/lots';
import { sum } from '@rules/money';

import { notListed, type OutgoingLine, unreserved, useOutgoing } from './draft';
import { LotPicker } from './LotPicker';
import { OutgoingLot } from './OutgoingLot';
import { ReasonCard } from './ReasonCard';
import { useGoodsOutForm } from './useGoodsOutForm';
import { countLots } from '../../lots/countLots';
import { type ShelvedLot, shelvedLots } from '../../lots/shelvedLots';

export function GoodsOutFormScreen() {
  const params = useLocalSearchParams<{ lot?: string }>();
  const read = useProducts();
  const day = useToday();
  const isOnline = useOnline();
  const { lines, unanswered } = useOutgoing();
  const { control, command, add, post, discard } = useGoodsOutForm();
  const [picking, setPicking] = useState(false);
  const list = useRef<FlashListRef<OutgoingLine>>(null);

  const lots = useMemo(() => shelvedLots(read.data ?? []), [read.data]);
  const expired = useMemo(
    () => lots.filter(({ lot }) => isExpired(lot.expiry, day) && unreserved(lot)),
    [lots, day],
  );
  const expiredToAdd = notListed(expired, lines);
  const expiredCount = expiredToAdd.length;

  const linked = useMemo(() => lots.find(({ lot }) => lot.id === params.lot), [lots, params.lot]);
  const addLinked = useEffectEvent(() => linked && add([linked]));
  useEffect(() => addLinked(), [linked?.lot.id]);

  const pick = (picked: ShelvedLot) => {
    setPicking(false);
    add([picked]);
  };

  return (
    <Screen
      scroll={false}
      title={t`New Goods Out`}
      subtitle={lines.length ? countLots(lines.length) : undefined}
      actions={
        lines.length > 0 && (
          <RoundButton
            icon="trash-outline"
            label={t`Discard the draft`}
            disabled={command.isPending}
            onPress={discard}
          />
        )
      }
      footer={
        lines.length > 0 && (
          <>
            {unanswered && !command.isPending ? (
              <Notice
                message={t`No answer came, so this may have gone through. Post it again: it can't go out twice.`}
              />
            ) : (
              <ErrorNotice error={command.error} />
            )}
            <Button
              label={t`Post Goods Out`}
              value={formatMoney(sum(lines.map(({ qty, cost }) => qty * cost)))}
              busy={command.isPending}
              disabled={!isOnline}
              onPress={() => post(() => list.current?.scrollToTop())}
            />
          </>
        )
      }
    >
      <RowList
        ref={list}
        rows={read.data && lines}
        read={read}
        keyOf={({ lot_id }) => lot_id}
        renderRow={(line) => <OutgoingLot line={line} maybeGone={unanswered} />}
        header={
          <>
            <ReasonCard control={control} />
            {expiredCount > 0 && (
              <Notice
                icon="hourglass-outline"
                message={plural(expiredCount, {
                  one: '# expired lot is still in stock',
                  other: '# expired lots are still in stock',
                })}
                action={{ label: t`Add all`, onPress: () => add(expiredToAdd) }}
              />
            )}
            <Button small look="tinted" icon="add" label={t`Add a lot`} onPress={() => setPicking(true)} />
          </>
        }
        empty={
          <Empty
            icon="exit-outline"
            title={t`Nothing to take out yet`}
            message={t`Add a lot by searching or scanning.`}
          />
        }
      />
      {picking && <LotPicker onPick={pick} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
