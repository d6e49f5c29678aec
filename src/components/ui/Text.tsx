import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { color, type ColorName, typeScale } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Details are muted and everything else is ink, unless this says otherwise. */
  tone?: ColorName;
  /** Digits of equal width, for money and counts. */
  figures?: boolean;
}

// Registered styles are processed once, and inline styles on every render.
const variantStyles = StyleSheet.create(typeScale);
const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(color).map(([name, value]) => [name, { color: value }])),
);
const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

export function Text({ variant = 'body', tone, figures, style, ...rest }: Props) {
  const toneStyle = toneStyles[tone ?? (variant === 'detail' ? 'muted' : 'ink')];
  return (
    <NativeText style={[variantStyles[variant], toneStyle, figures && styles.figures, style]} {...rest} />
  );
}
