import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LIMITS } from '@contracts/limits';

import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { RoundButton } from './RoundButton';

interface Props extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** A button at the right end while the box is empty, such as the scanner's. */
  trailing?: ReactNode;
  /** Grey, for use on a card or sheet. */
  inset?: boolean;
}

export function SearchBox({ trailing, inset, ...input }: Props) {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-card pl-4 pr-1 ${inset ? 'bg-inset' : 'bg-card'}`}
    >
      <Icon name="search-outline" tone="muted" />
      <Input
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.nameLength}
        style={{ flex: 1, minHeight: 52 }}
        {...input}
      />
      {input.value ? (
        <RoundButton
          icon="close"
          tone={inset ? 'muted' : undefined}
          label={t`Clear search`}
          onPress={() => input.onChangeText('')}
        />
      ) : (
        trailing
      )}
    </View>
  );
}
