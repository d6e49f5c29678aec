import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import type { Concerns } from './usePosting';
import { nameLine } from '../draft/line';

interface Props {
  concerns: Concerns;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReviewSheet({ concerns, ...sheet }: Props) {
  return (
    <ConfirmSheet {...sheet} title={t`Is this right?`} confirmLabel={t`Yes, take it in`}>
      {concerns.map(({ line, cautions }) => (
        <View key={line.key} className="gap-1.5">
          <Text variant="row">{nameLine(line)}</Text>
          {cautions.map(({ message, tone }) => (
            <Notice key={message} tone={tone} message={message} />
          ))}
        </View>
      ))}
    </ConfirmSheet>
  );
}
