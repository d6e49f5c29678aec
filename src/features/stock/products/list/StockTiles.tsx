import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import type { Tone } from '@/theme/tokens';

import { useWarnings } from '../../warnings/queries';

interface Props {
  label: string;
  href: string;
  icon: IconName;
  tone: Tone;
  count?: number;
}

function Shortcut({ label, href, icon, tone, count }: Props) {
  return (
    <Touch
      aria-label={count ? `${label}, ${count}` : label}
      onPress={() => router.push(href)}
      className="flex-1 items-center gap-1.5"
    >
      <View>
        <Tile icon={icon} tone={tone} />
        <CountBadge count={count} />
      </View>
      <Text variant="pill" className="text-center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touch>
  );
}

export const StockTiles = memo(function StockTiles() {
  const { count } = useWarnings();
  return (
    <View className="flex-row rounded-card bg-card px-1.5 py-3.5">
      <Shortcut label={t`Goods In`} href="/goods-in" icon="download-outline" tone="accent" />
      <Shortcut label={t`Goods Out`} href="/goods-out" icon="exit-outline" tone="info" />
      <Shortcut label={t`Stock check`} href="/stock-checks" icon="clipboard-outline" tone="transit" />
      <Shortcut label={t`Warnings`} href="/warnings" icon="warning-outline" tone="warning" count={count} />
    </View>
  );
});
