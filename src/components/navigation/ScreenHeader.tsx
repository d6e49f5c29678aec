import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '@/store/session';

import { goBack } from './goBack';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** A `pushed` screen has a back button, a pharmacy's `tab` a Home button, and `home` and `alone` neither. */
  kind?: 'pushed' | 'tab' | 'home' | 'alone';
  /** Round buttons or a pill, at the right. */
  actions?: ReactNode;
}

// The header does not scroll, and at a larger scale its title breaks mid-word on a narrow phone.
const MAX_TITLE_FONT_SCALE = 1.15;

export function ScreenHeader({ title, subtitle, kind = 'pushed', actions }: HeaderProps) {
  const hasHome = useSession(({ pharmacy }) => pharmacy !== null);
  return (
    <View className="flex-row items-center gap-2">
      {kind === 'pushed' && <RoundButton icon="arrow-back" label={t`Back`} onPress={goBack} />}
      <View className={kind === 'pushed' ? 'flex-1 pl-1' : 'flex-1'}>
        <Text
          role="heading"
          variant={kind === 'pushed' ? 'title' : 'hero'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {kind === 'tab' && hasHome && (
        <RoundButton icon="home-outline" label={t`Home`} onPress={() => router.navigate('/home')} />
      )}
    </View>
  );
}
