import { useEffect, useRef, useState } from 'react';

import { haptics } from '@/lib/haptics';

import { TICK_MS, watchHeldCodes } from './heldCodes';
import { readScan, type Scan } from './readScan';

export interface ScanListener {
  onScan: (scan: Scan) => void;
  /** Nothing new counts, as while a sheet is open over the camera. */
  paused?: boolean;
}

/** Turns a camera's stream of sightings into one scan each time a code is shown to it. */
export function useOncePerShowing(listener: ScanListener) {
  const [codes] = useState(watchHeldCodes);
  // In a browser the camera keeps the first handler it was given.
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });
  useEffect(() => {
    const timer = setInterval(codes.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [codes]);

  return (text: string) => {
    const scan = readScan(text);
    if (codes.isHeld(scan.code)) return codes.hold(scan.code);
    if (latest.current.paused || !scan.code) return;
    codes.hold(scan.code);
    haptics.tap();
    latest.current.onScan(scan);
  };
}
