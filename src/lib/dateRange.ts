import { addDays, DAY_FORMAT, inVietnam } from './clock';

/** Days in Vietnam, both ends included. */
export interface DateRange {
  from: string;
  to: string;
}

export type RangePreset = 'today' | 'week' | 'month' | 'lastMonth' | 'year';

const startOf = (period: 'month' | 'year', day: string) => inVietnam(day).startOf(period).format(DAY_FORMAT);

function presetRange(preset: RangePreset, to: string): DateRange {
  switch (preset) {
    case 'today':
      return { from: to, to };
    case 'week':
      return { from: addDays(to, -6), to };
    case 'lastMonth': {
      const lastDay = addDays(startOf('month', to), -1);
      return { from: startOf('month', lastDay), to: lastDay };
    }
    default:
      return { from: startOf(preset, to), to };
  }
}

/** A preset is kept as such, so that "today" moves on with the calendar. */
export type RangeChoice = RangePreset | DateRange;

export const rangeOf = (choice: RangeChoice, today: string) =>
  typeof choice === 'string' ? presetRange(choice, today) : choice;
