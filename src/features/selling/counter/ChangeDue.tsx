import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { TotalLine } from '@/components/ui/Totals';

export function ChangeDue({ change }: { change: number }) {
  return (
    <View role="group" aria-label={t`Change due`} className="rounded-inset bg-success-tint p-3.5">
      <TotalLine label={t`Change due`} total={change} />
    </View>
  );
}
