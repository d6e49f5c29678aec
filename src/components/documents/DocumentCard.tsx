import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/hooks/useToday';
import { dotted, formatAuthor, formatMoney, formatRecent } from '@/lib/format';

import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  href: string;
  title: string;
  amount: number;
  /** The document's number, with any short facts. */
  reference: string;
  postedAt: string;
  authorName: string | null;
  pill?: ReactNode;
}

/** A sale or a stock document in a history list. */
export function DocumentCard({ href, title, amount, reference, postedAt, authorName, pill }: Props) {
  const today = useToday();
  return (
    <Touch onPress={() => router.push(href)} className="gap-0.5 rounded-card bg-card p-4">
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="row" className="grow basis-[55%]">
          {title}
        </Text>
        <Text variant="row" figures className="ml-auto">
          {formatMoney(amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="detail">{reference}</Text>
        {pill}
      </View>
      <Text variant="detail">{dotted(formatRecent(postedAt, today), formatAuthor(authorName))}</Text>
    </Touch>
  );
}
