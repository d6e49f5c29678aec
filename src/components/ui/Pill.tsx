import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tint, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'muted', icon }: Props) {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: tint(tone) }}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="pill" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Pills side by side, wrapping. */
export function Pills({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>;
}
