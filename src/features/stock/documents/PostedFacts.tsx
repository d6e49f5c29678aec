import { t } from '@lingui/core/macro';

import { Fact } from '@/components/ui/Totals';
import { formatAuthor, formatInstant } from '@/lib/format';
import type { DocumentSummary } from '@contracts/goods';

/** When a document was posted, and by whom. */
export function PostedFacts({ document }: { document: DocumentSummary }) {
  return (
    <>
      <Fact label={t`Posted on`} value={formatInstant(document.at)} />
      <Fact label={t`Posted by`} value={formatAuthor(document.user_name)} />
    </>
  );
}
