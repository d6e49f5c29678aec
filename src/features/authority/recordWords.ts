import { t } from '@lingui/core/macro';

import type { RecordHead, RecordStage, RecordStatus } from '@contracts/authority';

export const STATUS_TONES = { pending: 'warning', sent: 'success', failed: 'danger' } as const;

export const STATUSES = ['pending', 'sent', 'failed'] as const;

export const statusName = (status: RecordStatus) =>
  ({
    pending: t({ message: 'Pending', context: 'authority record' }),
    sent: t({ message: 'Sent', context: 'authority record' }),
    failed: t({ message: 'Failed', context: 'authority record' }),
  })[status];

export const stageName = (stage: RecordStage) =>
  ({
    waiting: statusName('pending'),
    claimed: t`Sending`,
    received: t`Awaiting result`,
    sent: statusName('sent'),
    refused: statusName('failed'),
    unknown: t`Outcome unknown`,
  })[stage];

export const reasonName = (reason: RecordHead['reason']) =>
  ({
    'opening-balance': t`Opening balance`,
    supplier: t`Goods In`,
    return: t`Return of a voided sale`,
    'sale-retail': t`Retail sale`,
  })[reason];

/** The authority's own words, or ours when it gave none. */
export const failureText = ({ stage, error }: RecordHead) =>
  stage === 'unknown' ? t`No clear answer came, so the authority may or may not have this record.` : error;
