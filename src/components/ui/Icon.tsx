import Ionicons from '@expo/vector-icons/Ionicons';

import { color, type ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 20 }: Props) {
  return <Ionicons name={name} size={size} color={color[tone]} aria-hidden />;
}
