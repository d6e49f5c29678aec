import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { formatMoney } from '@/lib/format';
import { sum } from '@rules/money';

import { checkLine } from '../draft/checkLine';
import type { Draft, DraftStore } from '../draft/store';

interface Props {
  draft: DraftStore;
  busy: boolean;
  error: unknown;
  onPost: () => void;
}

const totalOf = ({ lines, head }: Draft) => sum(lines.map((line) => checkLine(line, head.opening).cost ?? 0));

export function PostBar({ draft, busy, error, onPost }: Props) {
  const total = useStore(draft, totalOf);
  const online = useOnline();
  const label = draft.getState().order_id ? t`Value after discount` : t`Value of the goods`;
  return (
    <>
      <ErrorNotice error={error} />
      <View role="group" aria-label={label} className="flex-row items-center justify-between gap-3">
        <Text variant="detail" className="shrink">
          {label}
        </Text>
        <Text variant="title" figures>
          {formatMoney(total)}
        </Text>
      </View>
      <Button label={t`Post Goods In`} busy={busy} disabled={!online} onPress={onPost} />
    </>
  );
}
