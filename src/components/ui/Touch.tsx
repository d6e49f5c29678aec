import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touch({ className = '', disabled, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  );
}
