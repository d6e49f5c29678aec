import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../ui/Notice';

export function Viewfinder({ tall, children }: { tall?: boolean; children?: ReactNode }) {
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-card bg-night ${tall ? 'h-72' : 'h-40'}`}
    >
      {children}
    </View>
  );
}

export const NoCameraNotice = () => (
  <Notice icon="videocam-off-outline" message={t`The camera couldn't start. Search instead.`} />
);
