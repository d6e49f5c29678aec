import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { describeExpiry, nameLot } from '@/components/products/describeLot';
import { ExpiryPill } from '@/components/products/ExpiryPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import type { Lot } from '@contracts/stockCopy';
import { lotStatus } from '@rules/lots';

import { Quantities } from './Quantities';

export function LotsCard({ lots, onOpen }: { lots: readonly Lot[]; onOpen: (lot: Lot) => void }) {
  const window = useExpiryWindow();
  const [withEmpty, setWithEmpty] = useState(false);
  const shown = lots.filter((lot) => withEmpty || lot.qty_on_hand > 0);
  const hidden = lots.length - shown.length;

  return (
    <Card title={t`Lots`}>
      {!shown.length && <Text tone="muted">{t`Nothing in stock. Lots arrive with a Goods In.`}</Text>}
      {shown.map((lot) => (
        <Touch key={lot.id} onPress={() => onOpen(lot)} className="gap-1.5 rounded-inset bg-inset p-3">
          <Row
            title={nameLot(lot.lot_no)}
            detail={lot.expiry ? describeExpiry(lot.expiry) : t`No expiry`}
            trailing={
              <View className="flex-row items-center gap-1">
                {lotStatus(lot.expiry, window) !== 'good' && <ExpiryPill expiry={lot.expiry} />}
                <Icon name="chevron-forward" tone="muted" size={18} />
              </View>
            }
          />
          <Quantities lots={[lot]} day={window.today} />
        </Touch>
      ))}
      {hidden > 0 && (
        <Button
          look="link"
          label={plural(hidden, { one: 'Show # empty lot', other: 'Show # empty lots' })}
          onPress={() => setWithEmpty(true)}
        />
      )}
    </Card>
  );
}
