import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { color } from '@/theme/tokens';

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: color.page } };

/** A stack whose screens draw their own headers. */
export function PlainStack({ children }: { children?: ReactNode }) {
  return <Stack screenOptions={OPTIONS}>{children}</Stack>;
}
