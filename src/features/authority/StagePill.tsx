import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/theme/tokens';
import type { RecordStage } from '@contracts/authority';

import { stageName, STATUS_TONES } from './recordWords';

const TONES: Record<RecordStage, Tone> = {
  waiting: STATUS_TONES.pending,
  claimed: 'info',
  received: 'info',
  sent: STATUS_TONES.sent,
  refused: STATUS_TONES.failed,
  unknown: STATUS_TONES.failed,
};

export const StagePill = ({ stage }: { stage: RecordStage }) => (
  <Pill label={stageName(stage)} tone={TONES[stage]} />
);
