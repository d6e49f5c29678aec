import { t } from '@lingui/core/macro';

import { PickerTrigger } from '@/components/forms/PickerField';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { type AuthorityGaps, matchAuthorityUnit } from '@contracts/authority';

/** The pharmacy's units that the authority doesn't list. Those already matched stay, so a slip can be mended. */
export function UnitMatches({ gaps: { units, own_units } }: { gaps: AuthorityGaps }) {
  const match = useCommand(matchAuthorityUnit);
  if (own_units.length === 0) return null;
  const choices = units.map(({ name, unit_id }) => ({ value: unit_id, label: name }));

  return (
    <Card title={t`Units the authority doesn't list`}>
      <Text variant="detail">{t`Choose the matching listed unit for each. Quantities stay the same.`}</Text>
      {own_units.map(({ name: unit, unit_id }) => {
        const chosen = choices.find(({ value }) => value === unit_id);
        return (
          <PickerTrigger
            key={unit}
            label={t`The authority's unit for ${unit}`}
            choices={choices}
            value={chosen?.value}
            onChange={(picked) => match.mutate({ unit, unit_id: picked })}
          >
            <Row
              surface="inset"
              title={unit}
              trailing={
                <Pill
                  icon="chevron-down"
                  tone={chosen ? 'accent' : 'warning'}
                  label={chosen?.label ?? t`Choose…`}
                />
              }
            />
          </PickerTrigger>
        );
      })}
      <ErrorNotice error={match.error} />
    </Card>
  );
}
