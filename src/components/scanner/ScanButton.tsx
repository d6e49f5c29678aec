import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { Tone } from '@/theme/tokens';

import type { Scan } from './readScan';
import { ScannerView } from './ScannerView';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

interface Props {
  onScan: (scan: Scan) => void;
  tone?: Tone;
}

/** A round button that opens the camera in a sheet, for one scan. */
export function ScanButton({ onScan, tone }: Props) {
  const [open, setOpen] = useState(false);
  const finish = (scan: Scan) => {
    setOpen(false);
    onScan(scan);
  };
  return (
    <>
      <RoundButton icon="barcode-outline" tone={tone} label={t`Scan a code`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t`Scan a code`} onClose={() => setOpen(false)}>
          <ScannerView tall onScan={finish} />
        </Sheet>
      )}
    </>
  );
}
