import { View } from 'react-native';

import { tint, type Tone } from '@/theme/tokens';
import { sum } from '@rules/money';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const BOX = 'h-11 w-11 items-center justify-center rounded-inset';
const MONOGRAM_TONES: Tone[] = ['info', 'transit', 'warning', 'success', 'accent'];

export function Tile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={BOX} style={{ backgroundColor: tint(tone) }}>
      <Icon name={icon} tone={tone} size={22} />
    </View>
  );
}

/** The initials of a name's last two words, which in Vietnamese are the ones that tell it apart. */
export function Monogram({ name }: { name: string }) {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(-2)
    .map((word) => [...word][0]);
  const tone =
    MONOGRAM_TONES[sum([...name].map((letter) => letter.charCodeAt(0))) % MONOGRAM_TONES.length] ?? 'accent';
  return (
    <View className={BOX} style={{ backgroundColor: tint(tone) }} aria-hidden>
      <Text variant="row" tone={tone} maxFontSizeMultiplier={1.2}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
