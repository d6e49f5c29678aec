import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReadState } from '@/hooks/useRead';
import { describeError } from '@/lib/refusals/describeError';
import { commonRefusals, refusedAs } from '@contracts/refusal';

import { Button } from './Button';
import { Empty } from './Empty';
import { Notice } from './Notice';

const SKELETON_WIDTHS = ['w-3/4', 'w-1/2', 'w-2/3', 'w-3/5'];

function Skeleton() {
  return (
    <View role="progressbar" aria-label={t`Loading`} className="gap-3">
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3 rounded-card bg-card p-4">
          <View className="h-11 w-11 rounded-inset bg-inset" />
          <View className="flex-1 gap-2">
            <View className={`h-3.5 rounded-full bg-key ${width}`} />
            <View className="h-3 w-2/5 rounded-full bg-inset" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Stands in for a read that has no data yet: its offline state, its error or a skeleton. */
export function NotLoaded({ read }: { read: ReadState<unknown> }) {
  if (read.isPaused) {
    return (
      <Empty
        icon="cloud-offline-outline"
        tone="warning"
        title={t`This needs a connection`}
        message={t`It will load as soon as you are back online.`}
      />
    );
  }
  if (!read.error) return <Skeleton />;
  const isMissing = Boolean(refusedAs(read.error, commonRefusals, 'not_found'));
  return (
    <Empty
      icon="alert-circle-outline"
      tone="danger"
      title={t`Couldn't load this`}
      message={describeError(read.error)}
    >
      {!isMissing && <Button small label={t`Try again`} onPress={read.refetch} />}
    </Empty>
  );
}

/** Says so when the data on screen is the last known and not the latest. */
export function StaleNotice({ read }: { read: ReadState<unknown> }) {
  if (!read.error || read.isPaused || read.data === undefined) return null;
  return (
    <Notice
      message={t`Couldn't refresh. This may be out of date.`}
      action={{ label: t`Try again`, onPress: read.refetch }}
    />
  );
}

export function Loaded<Data>({
  read,
  children,
}: {
  read: ReadState<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (read.data === undefined) return <NotLoaded read={read} />;
  return (
    <>
      <StaleNotice read={read} />
      {children(read.data)}
    </>
  );
}
