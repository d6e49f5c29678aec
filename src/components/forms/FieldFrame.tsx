import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../ui/Text';

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** The label goes inside the box, for fields that stand side by side. */
  compact?: boolean;
  className?: string;
}

/** How a field is tied to its form. */
export interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

function borderOf(error: string | undefined, focused: boolean | undefined) {
  if (error) return 'border-danger';
  return focused ? 'border-accent' : 'border-transparent';
}

/** A field's label, its grey box, and its error or hint beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  compact,
  focused,
  className = '',
  children,
}: FrameProps & { focused?: boolean; children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!compact && <Text variant="label">{label}</Text>}
      <View
        className={`min-h-[52px] justify-center rounded-inset border bg-inset ${compact ? 'px-2.5' : 'px-3.5'} ${borderOf(error, focused)}`}
      >
        {compact && (
          <Text variant="detail" numberOfLines={1} className="-mb-4 pt-1.5">
            {label}
          </Text>
        )}
        <View className="flex-row items-center gap-2">{children}</View>
      </View>
      {error || hint ? (
        <Text variant="detail" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}
