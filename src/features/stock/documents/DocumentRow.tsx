import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted, formatMoney, formatRecent } from '@/lib/format';
import type { DocumentSummary } from '@contracts/goods';

interface Props {
  document: DocumentSummary;
  href: string;
  title: string;
  value: number;
  pill?: ReactNode;
}

export const nameAuthor = ({ user_name }: DocumentSummary) => user_name ?? t`Former member`;

export const countLines = (count: number) => plural(count, { one: '# line', other: '# lines' });

export function DocumentRow({ document, href, title, value, pill }: Props) {
  return (
    <Row
      surface="card"
      title={title}
      detail={dotted(document.number, countLines(document.line_count))}
      trailing={
        <>
          <Text variant="row" figures>
            {formatMoney(value)}
          </Text>
          {pill}
        </>
      }
      onPress={() => router.push(href)}
    >
      <Text variant="detail">{dotted(formatRecent(document.at), nameAuthor(document))}</Text>
    </Row>
  );
}
