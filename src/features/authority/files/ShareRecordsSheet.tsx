import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DateRange } from '@/lib/dateRange';
import { formatRange } from '@/lib/format';

import { type FileFormat, shareRecords } from './shareRecords';

export function ShareRecordsSheet({ range, onClose }: { range: DateRange; onClose: () => void }) {
  const share = useMutation({
    mutationFn: (format: FileFormat) => shareRecords(range, format),
    onSuccess: onClose,
  });
  const formats = [
    { format: 'xlsx', icon: 'grid-outline', label: t`Excel, a row per lot` },
    { format: 'json', icon: 'code-slash-outline', label: t`JSON, the authority's form` },
  ] as const;
  return (
    <Sheet title={t`Share as a file`} subtitle={formatRange(range)} onClose={onClose}>
      <Text tone="muted">{t`The file holds every record of these days, sent or not. Sharing it marks nothing as sent.`}</Text>
      <ErrorNotice error={share.error} />
      {formats.map(({ format, ...face }) => (
        <Button
          key={format}
          {...face}
          look="tinted"
          busy={share.isPending && share.variables === format}
          disabled={share.isPending}
          onPress={() => share.mutate(format)}
        />
      ))}
    </Sheet>
  );
}
