import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Tick } from '@/components/ui/Toggle';
import { dotted, formatNumber } from '@/lib/format';

import { type Group, type GroupTicks, isMedicineGroup } from './reading/groups';

interface Props {
  groups: Group[];
  ticks: GroupTicks;
  onChange: (ticks: GroupTicks) => void;
}

const PAGE_SIZE = 50;

function GroupsSheet({ groups, ticks, onChange, onClose }: Props & { onClose: () => void }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = groups.length - visibleCount;
  return (
    <Sheet title={t`Which groups are medicines?`} onClose={onClose}>
      <Text tone="muted">{t`Medicines are received with a lot and an expiry, and reported to the authority.`}</Text>
      <Rows>
        {groups.slice(0, visibleCount).map(({ key, name, example, count }) => (
          <Tick
            key={key}
            label={name.replace(/ ?>> ?/g, ' › ') || t`No group`}
            detail={dotted(
              plural(count, { one: '# product', other: '# products' }),
              count > 1 ? `${example}, …` : example,
            )}
            value={isMedicineGroup(name, ticks)}
            onChange={(isMedicine) => onChange(new Map(ticks).set(key, isMedicine))}
          />
        ))}
      </Rows>
      {hiddenCount > 0 && (
        <Button
          small
          look="secondary"
          label={plural(hiddenCount, { one: '# more group', other: '# more groups' })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Button label={t`Done`} onPress={onClose} />
    </Sheet>
  );
}

export function MedicineGroups(props: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = formatNumber(props.groups.filter(({ name }) => isMedicineGroup(name, props.ticks)).length);
  const total = formatNumber(props.groups.length);
  return (
    <>
      <Row
        leading={<Tile icon="medkit-outline" tone="warning" />}
        title={t`Which groups are medicines?`}
        detail={t`${count} of ${total} ticked`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GroupsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
