import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { color, tint, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step: a button or two. */
  children?: ReactNode;
}

/** The subject's icon on a card between two lotus leaves. */
function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <View className="h-28 w-44 items-center justify-center" aria-hidden>
      <Svg width={176} height={112} style={{ position: 'absolute' }}>
        <Ellipse cx={88} cy={102} rx={58} ry={6} fill={color.key} />
        <Circle cx={88} cy={52} r={48} fill={tint(tone)} />
        <Path
          d="M84 100C44 102 18 84 12 50c34 0 62 16 72 50ZM92 100c40 2 66-16 72-50-34 0-62 16-72 50Z"
          fill={color[tone]}
          opacity={0.22}
        />
        <Rect x={56} y={24} width={64} height={64} rx={22} fill={color.card} />
        <Circle cx={146} cy={22} r={4} fill={color[tone]} opacity={0.35} />
        <Circle cx={30} cy={28} r={2.5} fill={color[tone]} opacity={0.35} />
      </Svg>
      <Icon name={icon} tone={tone} size={32} />
    </View>
  );
}

export function Empty({ icon, title, message, tone = 'accent', children }: Props) {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <Illustration icon={icon} tone={tone} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-2 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
