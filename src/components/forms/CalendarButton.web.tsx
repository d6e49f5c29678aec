import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import type { CalendarProps } from './CalendarButton';
import { Icon } from '../ui/Icon';

export function CalendarButton({ day, onPick }: CalendarProps) {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Icon name="calendar-outline" tone="muted" size={22} />
      <input
        type="date"
        aria-label={t`Calendar`}
        value={day}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onPick(target.value)}
        className="absolute h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}
