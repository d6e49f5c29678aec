import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { haptics } from '@/lib/haptics';
import { useShelf } from '@/store/shelf';
import { showToast } from '@/store/toast';
import { postGoodsIn, refusedLine } from '@contracts/goods';
import { commonRefusals, Refusal, refusedAs } from '@contracts/refusal';
import type { ExpiryWindow } from '@rules/lots';

import { getLineCautions } from '../draft/cautions';
import { checkLine } from '../draft/checkLine';
import type { Line } from '../draft/line';
import { type ParsedHead, type Receipt, rowsOf } from '../draft/receiptOf';
import type { DraftStore } from '../draft/store';
import { describeShortfall } from '../line/lineWords';

/** The lines that she must confirm, each with its reasons. */
function concernsOf(lines: Line[], window: ExpiryWindow) {
  const { products } = useShelf.getState();
  return lines.flatMap((line) => {
    const shortfall = describeShortfall(line);
    const cautions = getLineCautions(line, products.get(line.product?.id ?? ''), window).filter(
      ({ asks }) => asks,
    );
    if (shortfall) cautions.push({ message: shortfall, tone: 'warning', asks: true });
    return cautions.length ? [{ line, cautions }] : [];
  });
}

export type Concerns = ReturnType<typeof concernsOf>;

const wentThroughEarlier = (error: Error) => refusedAs(error, commonRefusals, 'id_reused') !== undefined;

/** Checks the lines, asks about those that need a second look, and posts. `reveal` brings a line into view. */
export function usePosting(draft: DraftStore, reveal: (key: string) => void) {
  const window = useExpiryWindow();
  const [asking, setAsking] = useState<{ receipt: Receipt; concerns: Concerns }>();
  const [refusedKey, setRefusedKey] = useState<string>();

  const command = useCommand(postGoodsIn, {
    onSuccess: draft.close,
    onError: (error) => wentThroughEarlier(error) && draft.close(),
  });

  const pointAtRefused = (error: Error) => {
    const row = error instanceof Refusal ? refusedLine.safeParse(error.details).data : undefined;
    const { lines, head } = draft.getState();
    const key =
      row && lines.flatMap((line) => rowsOf(line, head.opening).map(() => line.key))[row.line_no - 1];
    setRefusedKey(key);
    if (key) reveal(key);
  };

  const post = (receipt: Receipt) => {
    setAsking(undefined);
    // These two run only while she is still on the form.
    command.mutate(receipt, {
      onSuccess: () => router.replace(`/goods-in/${receipt.id}`),
      onError: (error) =>
        wentThroughEarlier(error)
          ? router.replace(`/goods-in/${receipt.id}?earlier=yes`)
          : pointAtRefused(error),
    });
  };

  const submit = (head: ParsedHead) => {
    const {
      id,
      order_id,
      lines,
      head: { opening },
    } = draft.getState();
    const isUnfinished = (line: Line) => !checkLine(line, opening).isReady;
    const unfinished = lines.find(isUnfinished);
    if (unfinished) {
      haptics.warning();
      draft.setLines(() =>
        lines.map((line) => (isUnfinished(line) ? { ...line, showsErrors: true, folded: false } : line)),
      );
      return reveal(unfinished.key);
    }
    const receipt = {
      ...head,
      id,
      purchase_order_id: order_id,
      lines: lines.flatMap((line) => rowsOf(line, opening)),
    };
    if (!receipt.lines.length) return showToast(t`There is nothing to take in yet.`);
    const concerns = concernsOf(lines, window);
    if (concerns.length) setAsking({ receipt, concerns });
    else post(receipt);
  };

  const review = asking && {
    concerns: asking.concerns,
    onConfirm: () => post(asking.receipt),
    onClose: () => setAsking(undefined),
  };
  return { submit, review, refusedKey, error: command.error, isPending: command.isPending };
}
