import { Text as NativeText, type TextProps } from 'react-native';

import { color, type ColorName, typeScale } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Details are muted and everything else is ink, unless this says otherwise. */
  tone?: ColorName;
  /** Digits of equal width, for money and counts. */
  figures?: boolean;
}

export function Text({ variant = 'body', tone, figures, style, ...rest }: Props) {
  const ink = color[tone ?? (variant === 'detail' ? 'muted' : 'ink')];
  return (
    <NativeText
      style={[typeScale[variant], { color: ink }, figures && { fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    />
  );
}
