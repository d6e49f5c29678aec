import { ActivityIndicator } from 'react-native';

import { color, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const LOOKS = {
  primary: { box: 'bg-accent px-4', ink: 'white' },
  secondary: { box: 'bg-inset px-4', ink: 'ink' },
  /** For a secondary button that stands on the page and not on a card. */
  white: { box: 'bg-card px-4', ink: 'ink' },
  tinted: { box: 'bg-accent-tint px-4', ink: 'accent' },
  danger: { box: 'bg-danger-tint px-4', ink: 'danger' },
  link: { box: '', ink: 'accent' },
} satisfies Record<string, { box: string; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  small?: boolean;
  icon?: IconName;
  /** A figure at the right end, such as the cart's total. */
  value?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Says what the button acts on where the label alone doesn't: "Add Paracetamol". */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  look = 'primary',
  icon,
  value,
  busy,
  disabled,
  spokenLabel,
  className = '',
  ...rest
}: ButtonProps) {
  const { box, ink } = LOOKS[look];
  const small = rest.small ?? look === 'link';
  const variant = small ? 'row' : 'heading';
  return (
    <Touch
      onPress={() => rest.onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-inset py-2 ${small ? 'min-h-11' : 'min-h-14'} ${box} ${className}`}
    >
      {busy ? <ActivityIndicator color={color[ink]} aria-hidden /> : icon && <Icon name={icon} tone={ink} />}
      <Text variant={variant} tone={ink} className={value ? 'flex-1' : 'shrink text-center'}>
        {label}
      </Text>
      {value ? (
        <Text variant={variant} tone={ink} figures>
          {value}
        </Text>
      ) : null}
    </Touch>
  );
}
