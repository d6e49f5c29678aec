import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { tabScreenLayout } from './screenLayout';
import { CountBadge } from '../ui/CountBadge';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export interface Tab {
  route: string;
  label: string;
  icon: IconName;
  count?: number;
}

function BubbleBarItem({
  tab,
  selected,
  onSelect,
}: {
  tab: Tab;
  selected: boolean;
  onSelect: (route: string) => void;
}) {
  const { route, label, icon, count } = tab;
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={count ? `${label}, ${count}` : label}
      onPress={() => onSelect(route)}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-card ${selected ? 'bg-accent-tint' : 'bg-transparent'}`}
    >
      <View className="px-2.5">
        <Icon name={icon} tone={tone} size={22} />
        <CountBadge count={count} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touch>
  );
}

function BubbleBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const selectedRoute = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page px-2 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {tabs.map((tab) => (
        <BubbleBarItem
          key={tab.route}
          tab={tab}
          selected={tab.route === selectedRoute}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

/** Tabs with a bubble behind the active one. A route that isn't listed, such as Home, has no bubble. */
export function BubbleTabs({ tabs, first }: { tabs: Tab[]; first: string }) {
  return (
    <Tabs
      initialRouteName={first}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={tabScreenLayout}
      tabBar={(bar) => <BubbleBar {...bar} tabs={tabs} />}
    />
  );
}
