import { color, tint, type Tone } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  /** White by default, for headers. Give a tone on a card. */
  tone?: Tone;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, count, tone, disabled }: Props) {
  return (
    <Touch
      aria-label={count ? `${label}, ${count}` : label}
      onPress={() => onPress()}
      disabled={disabled}
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: tone ? tint(tone) : color.card }}
    >
      <Icon name={icon} tone={tone} size={22} />
      <CountBadge count={count} />
    </Touch>
  );
}
