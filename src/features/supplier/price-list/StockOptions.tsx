import { plural } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { Toggle } from '@/components/ui/Toggle';

const NAMES_SHOWN = 3;

export interface StockChoices {
  markAbsent: boolean;
  markReturning: boolean;
}

type Named = { name: string }[];

interface Props {
  /** In stock, and not in the file. */
  absent: Named;
  /** Out of stock, and in a file that doesn't say what is. */
  returning: Named;
  value: StockChoices;
  onChange: (value: StockChoices) => void;
}

const someNames = (items: Named) =>
  items
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ') + (items.length > NAMES_SHOWN ? '…' : '');

export function StockOptions({ absent, returning, value, onChange }: Props) {
  if (!absent.length && !returning.length) return null;

  const option = (choice: keyof StockChoices, items: Named, label: (count: number) => string) =>
    items.length > 0 && (
      <Toggle
        label={label(items.length)}
        detail={someNames(items)}
        value={value[choice]}
        onChange={(chosen) => onChange({ ...value, [choice]: chosen })}
      />
    );
  return (
    <Card>
      <Rows>
        {option('markAbsent', absent, (count) =>
          plural(count, {
            one: 'Mark # item that the file lacks as out of stock',
            other: 'Mark # items that the file lacks as out of stock',
          }),
        )}
        {option('markReturning', returning, (count) =>
          plural(count, {
            one: 'Put # item in the file back in stock',
            other: 'Put # items in the file back in stock',
          }),
        )}
      </Rows>
    </Card>
  );
}
