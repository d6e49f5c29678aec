import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '../ui/Notice';

const HEIGHTS = { tall: 288, regular: 160, compact: 104 };
/** Below this window height the inline camera is compact, which leaves room for the cart. */
const SHORT_WINDOW_HEIGHT = 700;

export function Viewfinder({ tall, children }: { tall?: boolean; children?: ReactNode }) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const inlineHeight = isShortWindow ? HEIGHTS.compact : HEIGHTS.regular;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-card bg-night"
      style={{ height: tall ? HEIGHTS.tall : inlineHeight }}
    >
      {children}
    </View>
  );
}

export const NoCameraNotice = () => (
  <Notice icon="videocam-off-outline" message={t`The camera couldn't start. Search instead.`} />
);
