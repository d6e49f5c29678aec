import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Links under the card. */
  below: ReactNode;
  children: ReactNode;
}

/** Below this window height, the stacked logo would push the submit button and links off screen. */
const STACKED_LOGO_MIN_HEIGHT = 740;

function BrandHeader() {
  const { t } = useLingui();
  const isStacked = useWindowDimensions().height >= STACKED_LOGO_MIN_HEIGHT;
  const logoSize = isStacked ? 96 : 44;
  return (
    <View className={`items-center gap-1 ${isStacked ? 'pb-5' : 'pb-0'}`}>
      <View className={`items-center gap-2 ${isStacked ? 'flex-col' : 'flex-row'}`}>
        <Image
          source={require('../../../../assets/logo.png')}
          style={{ width: logoSize, height: logoSize }}
          aria-hidden
        />
        <Text variant="hero" role="heading">
          Senkho
        </Text>
      </View>
      <Text tone="muted" className="text-center">{t`Order, stock and sell medicines`}</Text>
    </View>
  );
}

export function AuthFrame({ title, below, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-3 p-5"
      >
        <BrandHeader />
        <Card title={title}>{children}</Card>
        <View className="items-center" style={{ paddingBottom: bottom }}>
          {below}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
