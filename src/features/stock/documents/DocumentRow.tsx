import { plural } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { DocumentCard } from '@/components/documents/DocumentCard';
import { dotted } from '@/lib/format';
import type { DocumentSummary } from '@contracts/goods';

interface Props {
  document: DocumentSummary;
  href: string;
  title: string;
  value: number;
  pill?: ReactNode;
}

export const countLines = (count: number) => plural(count, { one: '# line', other: '# lines' });

export function DocumentRow({ document, href, title, value, pill }: Props) {
  return (
    <DocumentCard
      href={href}
      title={title}
      amount={value}
      reference={dotted(document.number, countLines(document.line_count))}
      postedAt={document.at}
      authorName={document.user_name}
      pill={pill}
    />
  );
}
