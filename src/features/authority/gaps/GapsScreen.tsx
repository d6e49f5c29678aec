import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { authorityGaps, type ProductGap } from '@contracts/authority';

import { GapPills } from './GapPills';
import { RegistrationSheet } from './RegistrationSheet';
import { UnitMatches } from './UnitMatches';

export function GapsScreen() {
  const { from, to } = useLocalSearchParams<{ from: string; to: string }>();
  const read = useRead(authorityGaps, { from, to });
  const [toNumber, setToNumber] = useState<ProductGap[]>();
  const { total = 0, products = [] } = read.data ?? {};
  const openRegistrationSheet = (startIndex: number) =>
    setToNumber(products.slice(startIndex).filter((gap) => gap.lacks_reg_no));

  return (
    <Screen
      title={t`Missing details`}
      subtitle={
        total > 0
          ? plural(total, { one: '# medicine lacks details', other: '# medicines lack details' })
          : undefined
      }
      footer={
        products.some((gap) => gap.lacks_reg_no) && (
          <Button label={t`Enter registration numbers`} onPress={() => openRegistrationSheet(0)} />
        )
      }
      scroll={false}
    >
      <RowList
        rows={read.data?.products}
        read={read}
        keyOf={({ id }) => id}
        header={read.data && <UnitMatches gaps={read.data} />}
        renderRow={(gap) => (
          <Row
            surface="card"
            title={gap.name}
            detail={dotted(gap.ingredient, gap.maker)}
            onPress={() =>
              gap.lacks_reg_no
                ? openRegistrationSheet(products.indexOf(gap))
                : router.push(`/products/${gap.id}`)
            }
          >
            <GapPills gap={gap} />
          </Row>
        )}
        empty={
          <Empty icon="checkmark-done-outline" tone="success" title={t`No details are missing`}>
            <Button small label={t`Back to the export`} onPress={goBack} />
          </Empty>
        }
      />
      {toNumber && <RegistrationSheet products={toNumber} onClose={() => setToNumber(undefined)} />}
    </Screen>
  );
}
