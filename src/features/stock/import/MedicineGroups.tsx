import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { dotted } from '@/lib/format';

import { type Group, type GroupTicks, isMedicineGroup } from './reading/groups';

interface Props {
  groups: Group[];
  ticks: GroupTicks;
  onChange: (ticks: GroupTicks) => void;
}

const SHOWN_AT_FIRST = 6;
const SHOWN_PER_TAP = 50;

export function MedicineGroups({ groups, ticks, onChange }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = groups.length - shown;
  return (
    <Card title={t`Which groups are medicines?`}>
      <Text variant="detail">{t`Medicines are received with a lot and an expiry, and reported to the authority.`}</Text>
      <Rows>
        {groups.slice(0, shown).map(({ key, name, example, count }) => (
          <Tick
            key={key}
            label={name.replace(/ ?>> ?/g, ' › ') || t`No group`}
            detail={dotted(
              plural(count, { one: '# product', other: '# products' }),
              count > 1 ? `${example}, …` : example,
            )}
            value={isMedicineGroup(name, ticks)}
            onChange={(on) => onChange(new Map(ticks).set(key, on))}
          />
        ))}
      </Rows>
      {hidden > 0 && (
        <Button
          small
          look="secondary"
          label={plural(hidden, { one: '# more group', other: '# more groups' })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}
