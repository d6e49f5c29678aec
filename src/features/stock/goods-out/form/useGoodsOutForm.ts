import { t } from '@lingui/core/macro';
import { router, useNavigation } from 'expo-router';

import { useZodForm } from '@/components/forms/useZodForm';
import { useCommand } from '@/hooks/useCommand';
import { today } from '@/lib/clock';
import { formatNumber } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { showToast } from '@/store/toast';
import { postGoodsOut } from '@contracts/goodsOut';
import { LIMITS } from '@contracts/limits';
import { commonRefusals, Refusal, refusedAs } from '@contracts/refusal';
import { isExpired } from '@rules/lots';

import { addLots, startNewGoodsOut, useOutgoing } from './draft';
import { NO_REASON, type Reason, reasonForm } from './reasons';
import type { ShelvedLot } from '../../lots/shelvedLots';

export function useGoodsOutForm() {
  const form = useZodForm(reasonForm, NO_REASON, 'goods-out-reason');
  const navigation = useNavigation();
  const showPosted = ({ id }: { id: string }) => {
    form.discardDraft();
    startNewGoodsOut();
    if (navigation.isFocused()) router.replace(`/goods-out/${id}`);
  };
  const command = useCommand(postGoodsOut, {
    onSuccess: showPosted,
    onError: (error) => {
      if (error instanceof Refusal) useOutgoing.setState({ unanswered: false });
      const earlier = refusedAs(error, commonRefusals, 'id_reused');
      if (!earlier) return;
      showToast(t`An earlier try had gone through, as shown here. Your later changes were not saved.`);
      showPosted(earlier);
    },
  });

  const add = (lots: readonly ShelvedLot[]) => {
    const most = formatNumber(LIMITS.documentLines);
    haptics.tap();
    if (!addLots(lots, today()))
      showToast(t`A document holds at most ${most} lots. Post this one, then add the rest.`);
    const allExpired = useOutgoing.getState().lines.every(({ expiry }) => isExpired(expiry, today()));
    if (allExpired && !form.getValues('cause')) form.setValue('cause', 'expired');
  };

  const send = (reason: Reason) => {
    const { id, lines } = useOutgoing.getState();
    useOutgoing.setState({ unanswered: true });
    command.mutate({ id, ...reason, lines });
  };

  const discard = () => {
    const [draft, reason] = [useOutgoing.getState(), form.getValues()];
    startNewGoodsOut();
    form.reset(NO_REASON);
    command.reset();
    showToast(t`Draft discarded`, () => {
      useOutgoing.setState(draft);
      form.reset(reason);
    });
  };

  const post = (onInvalid: () => void) => form.handleSubmit(send, onInvalid)();
  return { control: form.control, command, add, post, discard };
}
