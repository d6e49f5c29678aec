import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import type { Problem, RowProblem, SkippedRow } from '@/lib/sheets/rows';
import type { Tone } from '@/theme/tokens';

import type { OpenFile } from './openFile';
import { type ProblemWords, ROW_PROBLEM_WORDS } from './words';
import { Notice } from '../ui/Notice';

/** A `problem` row stays out. A row to `check` goes in, and also has a line of another kind. */
export type LineKind = 'new' | 'changed' | 'unchanged' | 'problem' | 'check' | 'skipped';

export interface PreviewLine {
  kind: LineKind;
  /** At most one line of each kind for a row. */
  row: number;
  title: string;
  /** Called only for the lines in view. */
  body?: () => ReactNode;
}

export const lineKinds = (): { kind: LineKind; label: string; tone: Tone }[] => [
  { kind: 'new', label: t`New`, tone: 'accent' },
  { kind: 'changed', label: t`Changed`, tone: 'info' },
  { kind: 'unchanged', label: t`Unchanged`, tone: 'muted' },
  { kind: 'problem', label: t`Problems`, tone: 'danger' },
  { kind: 'check', label: t`To check`, tone: 'warning' },
  { kind: 'skipped', label: t`Skipped`, tone: 'muted' },
];

export const linesOfKind = (lines: PreviewLine[], kind: LineKind) =>
  lines.filter((line) => line.kind === kind);

export const skippedLines = (skipped: SkippedRow[]) =>
  skipped.map(({ row, text }): PreviewLine => ({ kind: 'skipped', row, title: text }));

/** Builds one line for each row in `problems`, titled by the row's `name` cell. */
export function buildProblemLines<Field extends string, Code extends string>(
  { layout, labels }: Pick<OpenFile<Field | 'name'>, 'layout' | 'labels'>,
  problems: Problem<Field | 'name', NoInfer<Code>>[],
  importerMessages: ProblemWords<Code>,
  kind: 'problem' | 'check' = 'problem',
): PreviewLine[] {
  const messages = { ...ROW_PROBLEM_WORDS, ...importerMessages } as ProblemWords<Code | RowProblem>;
  const problemsByRow = new Map<number, typeof problems>();
  for (const problem of problems) {
    problemsByRow.set(problem.row, [...(problemsByRow.get(problem.row) ?? []), problem]);
  }

  const renderProblem = ({ field, code, text = '' }: (typeof problems)[number], index: number) => (
    <Notice
      key={index}
      tone={kind === 'problem' ? 'danger' : 'warning'}
      message={field ? `${labels[field]}: ${messages[code](text)}` : messages[code](text)}
    />
  );
  return [...problemsByRow]
    .sort(([left], [right]) => left - right)
    .map(([row, rowProblems]) => ({
      kind,
      row,
      title: String(layout.sheet.rows[row - 1]?.[layout.columns.name ?? 0] ?? t`No name`),
      body: () => rowProblems.map(renderProblem),
    }));
}
