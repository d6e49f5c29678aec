import { View } from 'react-native';

import { describeError } from '@/lib/refusals/describeError';
import { tint, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** The way to put it right. */
  action?: { label: string; onPress: () => void };
}

/** A tinted strip beside the thing it concerns. */
export function Notice({ message, tone = 'warning', icon = 'alert-circle-outline', action }: Props) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="min-h-11 flex-row items-center gap-2.5 rounded-inset px-3"
      style={{ backgroundColor: tint(tone) }}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="detail" tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touch onPress={() => action.onPress()} className="min-h-11 min-w-11 max-w-[45%] justify-center">
          <Text variant="label" tone={tone} className="text-right">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

/** Why a command failed, in the user's words. Nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
