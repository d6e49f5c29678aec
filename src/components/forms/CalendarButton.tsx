import { t } from '@lingui/core/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { color } from '@/theme/tokens';
import { vietnamDay } from '@rules/days';

import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

export interface CalendarProps {
  day: string;
  onPick: (day: string) => void;
}

/** Opens the platform's calendar: a dialog on Android, and in a sheet on iOS. */
export function CalendarButton({ day, onPick }: CalendarProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const calendar = (
    <DateTimePicker
      value={new Date(day)}
      timeZoneName="Asia/Ho_Chi_Minh"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={color.accent}
      onDismiss={close}
      onValueChange={(_event, picked) => {
        close();
        onPick(vietnamDay(picked));
      }}
    />
  );
  return (
    <>
      <RoundButton icon="calendar-outline" tone="muted" label={t`Calendar`} onPress={() => setOpen(true)} />
      {open &&
        (Platform.OS === 'ios' ? (
          <Sheet title={t`Calendar`} onClose={close}>
            {calendar}
          </Sheet>
        ) : (
          calendar
        ))}
    </>
  );
}
