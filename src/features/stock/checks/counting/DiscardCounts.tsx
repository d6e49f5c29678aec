import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RoundButton } from '@/components/ui/RoundButton';

import { countLots } from '../../lots/countLots';
import { startNewCheck } from '../draft';

/** Asks first: hours of counting are too much to trust to a passing Undo. */
export function DiscardCounts({ count }: { count: number }) {
  const [asking, setAsking] = useState(false);
  const lots = countLots(count);
  return (
    <>
      <RoundButton icon="trash-outline" label={t`Discard the counts`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t`Start over?`}
          message={t`What you counted for ${lots} is thrown away. Stock doesn't change.`}
          confirmLabel={t`Discard the counts`}
          onConfirm={startNewCheck}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
