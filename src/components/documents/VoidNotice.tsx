import { t } from '@lingui/core/macro';

import { formatInstant } from '@/lib/format';

import { Notice } from '../ui/Notice';

interface Props {
  document: { voided_at: string | null; void_reason: string | null };
}

/** When and why `document` was voided. Renders nothing if it was not. */
export function VoidNotice({ document }: Props) {
  if (!document.voided_at) return null;
  const time = formatInstant(document.voided_at);
  const reason = document.void_reason ?? '';
  return <Notice tone="danger" icon="close-circle-outline" message={t`Voided on ${time}: ${reason}`} />;
}
