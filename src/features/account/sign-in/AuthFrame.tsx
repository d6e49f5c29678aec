import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Links under the card. */
  below: ReactNode;
  children: ReactNode;
}

export function AuthFrame({ title, below, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-3 p-5"
      >
        <View className="items-center gap-1 pb-5">
          <Image
            source={require('../../../../assets/logo.png')}
            style={{ width: 96, height: 96 }}
            aria-hidden
          />
          <Text variant="hero" role="heading" className="mt-1">
            Senkho
          </Text>
          <Text tone="muted" className="text-center">{t`Order, stock and sell medicines`}</Text>
        </View>
        <Card title={title}>{children}</Card>
        <View className="items-center" style={{ paddingBottom: bottom }}>
          {below}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
