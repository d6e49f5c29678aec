import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { ImportPreview } from '@/components/importing/ImportPreview';
import type { OpenFile } from '@/components/importing/openFile';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Fact } from '@/components/ui/Totals';
import { useRead } from '@/hooks/useRead';
import { dotted, formatMoney } from '@/lib/format';
import type { ImportPlan } from '@contracts/productImport';
import { ownerWarnings } from '@contracts/products';

import { MedicineGroups } from './MedicineGroups';
import { previewLines } from './previewLines';
import { importBatches, useImportPlan } from './queries';
import type { ProductField } from './reading/fields';
import { groupsOf } from './reading/groups';
import { readProducts, type SheetProduct } from './reading/readProducts';
import { NO_CHOICES, settle } from './reading/settle';
import { SmallerUnitSheet } from './SmallerUnitSheet';

const formatOpeningStock = ({ lots: count, value }: ImportPlan) =>
  dotted(plural(count, { one: '# lot', other: '# lots' }), formatMoney(value));

function NextStep() {
  const { data, isFetching } = useRead(ownerWarnings, {});
  if (!data?.rx_review)
    return (
      <Button label={t`See all products`} busy={isFetching} onPress={() => router.dismissTo('/stock')} />
    );
  return (
    <>
      <Text
        variant="detail"
        className="text-center"
      >{t`One step is left: the file didn't say which medicines need a prescription.`}</Text>
      <Button
        label={t`Tick the prescription medicines`}
        onPress={() => router.replace('/prescription-review')}
      />
    </>
  );
}

export function ProductPreview({ file }: { file: OpenFile<ProductField> }) {
  const [choices, setChoices] = useState(NO_CHOICES);
  const [fractional, setFractional] = useState<SheetProduct>();
  const sheet = useMemo(() => readProducts(file.layout), [file.layout]);
  const groups = useMemo(() => groupsOf(sheet.products), [sheet]);
  const settled = useMemo(() => settle(sheet, choices), [sheet, choices]);
  const read = useImportPlan(settled.products, choices);
  const plan = read.data;
  const lines = useMemo(
    () => plan && previewLines({ file, sheet, settled, plan, onChooseUnit: setFractional }),
    [file, sheet, settled, plan],
  );

  const count = plan ? plan.new.length + plan.changed.length : 0;
  const hasOpeningStock = plan !== undefined && plan.lots > 0;
  const facts = hasOpeningStock && <Fact label={t`Opening stock`} value={formatOpeningStock(plan)} />;
  const label = plural(count, { one: 'Import # product', other: 'Import # products' });
  return (
    <>
      <ImportPreview
        file={file}
        lines={lines}
        read={read}
        apply={count ? { label, facts, batches: () => importBatches(settled.products) } : null}
        next={<NextStep />}
      >
        {groups.some(({ name }) => name) && Boolean(plan?.new.length) && (
          <MedicineGroups
            groups={groups}
            ticks={choices.medicines}
            onChange={(medicines) => setChoices({ ...choices, medicines })}
          />
        )}
        {hasOpeningStock && (
          <Row
            leading={<Tile icon="cube-outline" tone="info" />}
            title={t`Opening stock`}
            detail={formatOpeningStock(plan)}
          />
        )}
      </ImportPreview>
      {fractional && (
        <SmallerUnitSheet
          product={fractional}
          chosen={choices.smallerUnits[fractional.row]}
          onChoose={(smaller) => {
            setChoices({ ...choices, smallerUnits: { ...choices.smallerUnits, [fractional.row]: smaller } });
            setFractional(undefined);
          }}
          onClose={() => setFractional(undefined)}
        />
      )}
    </>
  );
}
