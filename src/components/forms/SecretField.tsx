import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { Bound } from './FieldFrame';
import { TextField } from './TextField';
import { RoundButton } from '../ui/RoundButton';

export function SecretField<Values extends FieldValues, Parsed>({
  isNew,
  ...bound
}: Bound<Values, Parsed> & { label: string; isNew?: boolean }) {
  const { t } = useLingui();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...bound}
      hint={isNew ? t`At least 8 characters` : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <View className="-mr-2.5">
          <RoundButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            tone="muted"
            label={shown ? t`Hide` : t`Show`}
            onPress={() => setShown(!shown)}
          />
        </View>
      }
    />
  );
}
