import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { currentLanguage } from '@/lib/language';
import { color } from '@/theme/tokens';
import { vietnamDay } from '@rules/days';

import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

export interface CalendarProps {
  day: string;
  onPick: (day: string) => void;
}

const VIETNAM_TIME_ZONE = 'Asia/Ho_Chi_Minh';
const MONDAY = 1;

/** iOS also reports a change when the month or year wheel turns, so only the Done button calls `onPick`. */
function IosCalendar({ day, onPick }: CalendarProps) {
  const [selectedDate, setSelectedDate] = useState(() => new Date(day));
  return (
    <>
      <DateTimePicker
        value={selectedDate}
        timeZoneName={VIETNAM_TIME_ZONE}
        locale={currentLanguage()}
        display="inline"
        accentColor={color.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t`Done`} onPress={() => onPick(vietnamDay(selectedDate))} />
    </>
  );
}

function openAndroidCalendar({ day, onPick }: CalendarProps) {
  DateTimePickerAndroid.open({
    value: new Date(day),
    timeZoneName: VIETNAM_TIME_ZONE,
    firstDayOfWeek: MONDAY,
    onValueChange: (_event, date) => onPick(vietnamDay(date)),
  });
}

/** Opens the platform's calendar: a dialog on Android, and in a sheet on iOS. */
export function CalendarButton({ day, onPick }: CalendarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openCalendar = () => {
    if (Platform.OS === 'android') openAndroidCalendar({ day, onPick });
    else setIsSheetOpen(true);
  };
  const confirmDay = (selectedDay: string) => {
    setIsSheetOpen(false);
    onPick(selectedDay);
  };
  return (
    <>
      <RoundButton icon="calendar-outline" tone="muted" label={t`Calendar`} onPress={openCalendar} />
      {isSheetOpen && (
        <Sheet title={t`Calendar`} onClose={() => setIsSheetOpen(false)}>
          <IosCalendar day={day} onPick={confirmDay} />
        </Sheet>
      )}
    </>
  );
}
