import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { dotted } from '@/lib/format';
import {
  fieldsOf,
  type FieldTable,
  findLayout,
  headerOf,
  type Layout,
  layoutAt,
  layoutProblems,
  withColumn,
} from '@/lib/sheets/layout';
import { type Cell, HEADER_DEPTH, isFilled } from '@/lib/sheets/sheet';

import { FileScreen } from './FileScreen';
import type { OpenFile } from './openFile';
import { FieldFrame, type FrameProps } from '../forms/FieldFrame';
import { PickerTrigger } from '../forms/PickerField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { ChoiceProps } from '../ui/choice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const NONE = -1;
const LONGEST_CHOICE = 60;

const excerpt = (...cells: (Cell | undefined)[]) =>
  dotted(...cells.filter(isFilled).map(String)).slice(0, LONGEST_CHOICE);

const columnLetters = (column: number): string =>
  (column < 26 ? '' : columnLetters(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

function IndexPicker({ choices, value, onChange, ...frame }: ChoiceProps<number> & FrameProps) {
  return (
    <PickerTrigger
      label={frame.label}
      choices={choices.map((choice) => ({ ...choice, value: String(choice.value) }))}
      value={frame.error ? undefined : String(value)}
      onChange={(picked) => onChange(Number(picked))}
    >
      <FieldFrame {...frame}>
        <Text variant="input" tone={value === NONE ? 'muted' : 'ink'} numberOfLines={1} className="flex-1">
          {frame.error ? t`Choose…` : choices.find((choice) => choice.value === value)?.label}
        </Text>
        <Icon name="chevron-down" tone="muted" size={18} />
      </FieldFrame>
    </PickerTrigger>
  );
}

interface Props<Field extends string> {
  file: OpenFile<Field>;
  fields: FieldTable<Field>;
  onChange: (layout: Layout<Field>) => void;
  onDone: () => void;
}

export function ColumnsScreen<Field extends string>({ file, fields, onChange, onDone }: Props<Field>) {
  const { sheets, layout, labels } = file;
  const { sheet, headerIndex } = layout;
  const problems = layoutProblems(layout, fields);
  const firstRow = sheet.rows.find((row, index) => index > headerIndex && row.filter(isFilled).length > 1);

  const headerChoices = sheet.rows
    .slice(0, HEADER_DEPTH)
    .flatMap((row, index) =>
      row.some(isFilled) ? [{ value: index, label: excerpt(index + 1, ...row) }] : [],
    );
  const columnChoices = headerOf(layout).map((heading, column) => ({
    value: column,
    label: excerpt(columnLetters(column), heading ?? firstRow?.[column]),
  }));

  function columnPicker(field: Field) {
    const column = layout.columns[field] ?? NONE;
    const example = excerpt(firstRow?.[column]);
    const code = problems.find((problem) => problem.field === field)?.code;
    const errors = {
      no_column: t`Choose the column that holds this.`,
      several_columns: t`Several columns could hold this. Choose one.`,
    };
    return (
      <IndexPicker
        key={field}
        label={labels[field]}
        hint={example && t`First row: ${example}`}
        error={code && errors[code]}
        choices={[{ value: NONE, label: t`Not in this file` }, ...columnChoices]}
        value={column}
        onChange={(picked) => onChange(withColumn(layout, field, picked === NONE ? undefined : picked))}
      />
    );
  }

  return (
    <FileScreen
      file={file}
      footer={<Button label={t`See the preview`} disabled={problems.length > 0} onPress={onDone} />}
    >
      <Card title={t`Where is the table?`}>
        {sheets.length > 1 && (
          <IndexPicker
            label={t`Sheet`}
            hint={t`One sheet is imported at a time.`}
            choices={sheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={sheets.indexOf(sheet)}
            onChange={(index) => onChange(findLayout([sheets[index] ?? sheet], fields))}
          />
        )}
        <IndexPicker
          label={t`Header row`}
          choices={[{ value: NONE, label: t`There is no header` }, ...headerChoices]}
          value={headerIndex}
          onChange={(index) => onChange(layoutAt(sheet, index, fields))}
        />
      </Card>
      <Card title={t`Which column holds what?`}>
        <View className="gap-4">{fieldsOf(fields).map(columnPicker)}</View>
      </Card>
    </FileScreen>
  );
}
