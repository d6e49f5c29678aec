import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { formatDay } from '@/lib/format';
import { describeError } from '@/lib/refusals/describeError';
import type { AuthorityOverview } from '@contracts/authority';
import { Refusal } from '@contracts/refusal';

import { openRecord } from '../links';

interface Props {
  overview: AuthorityOverview;
  lacksEndpoint: boolean;
  onStartFrom: (day: string) => void;
}

export function ExportNotices({ overview: { opening, unsent_since }, lacksEndpoint, onStartFrom }: Props) {
  const firstDay = unsent_since ? formatDay(unsent_since) : '';
  if (lacksEndpoint) return <Notice message={describeError(new Refusal('authority_not_configured'))} />;
  return (
    <>
      {opening && (
        <Notice
          tone={opening.error ? 'danger' : 'info'}
          icon="flag-outline"
          message={
            opening.error
              ? t`The opening balance failed. Nothing else can go until it does.`
              : t`The opening balance goes first. The rest follow once it is accepted.`
          }
          action={{ label: t`View`, onPress: () => openRecord(opening.id) }}
        />
      )}
      {unsent_since && (
        <Notice
          icon="time-outline"
          message={t`Earlier records are still to send, from ${firstDay}.`}
          action={{ label: t`Include them`, onPress: () => onStartFrom(unsent_since) }}
        />
      )}
    </>
  );
}
