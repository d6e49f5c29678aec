import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';

import type { Tone } from '@/theme/tokens';

import type { Scan } from './readScan';
import { ScannerView } from './ScannerView';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

interface Props {
  onScan: (scan: Scan) => void;
  tone?: Tone;
}

function ScanSheet({ onScan, onClose }: Pick<Props, 'onScan'> & { onClose: () => void }) {
  // The camera goes on reporting while the sheet slides away, and one frame can hold two codes.
  const done = useRef(false);
  const finish = (scan: Scan) => {
    if (done.current) return;
    done.current = true;
    onClose();
    onScan(scan);
  };
  return (
    <Sheet title={t`Scan a code`} onClose={onClose}>
      <ScannerView tall onScan={finish} />
    </Sheet>
  );
}

/** A round button that opens the camera in a sheet, for one scan. */
export function ScanButton({ onScan, tone }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="barcode-outline" tone={tone} label={t`Scan a code`} onPress={() => setOpen(true)} />
      {open && <ScanSheet onScan={onScan} onClose={() => setOpen(false)} />}
    </>
  );
}
