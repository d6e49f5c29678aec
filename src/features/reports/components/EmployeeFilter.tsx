import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Tick } from '@/components/ui/Toggle';
import { useRead } from '@/hooks/useRead';
import { pharmacyTeam } from '@contracts/settings';

export interface Employee {
  id: string;
  name: string;
}

interface Props {
  /** Left out for everyone. */
  value?: Employee;
  onChange: (employee?: Employee) => void;
}

function EmployeeChoices({ value, onChange }: Props) {
  return (
    <Loaded read={useRead(pharmacyTeam, {})}>
      {({ members }) => (
        <Rows>
          <Tick label={t`All employees`} value={!value} onChange={() => onChange()} />
          {members.map(({ id, name, active }) => (
            <Tick
              key={id}
              label={name}
              detail={active ? undefined : t`Deactivated`}
              value={id === value?.id}
              onChange={() => onChange({ id, name })}
            />
          ))}
        </Rows>
      )}
    </Loaded>
  );
}

export function EmployeeFilter({ value, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const pick = (employee?: Employee) => {
    setChoosing(false);
    onChange(employee);
  };
  return (
    <>
      <Button
        small
        look={value ? 'primary' : 'white'}
        icon={value ? 'person-outline' : 'people-outline'}
        label={value?.name ?? t`All employees`}
        onPress={() => setChoosing(true)}
        className="max-w-full grow"
      />
      {choosing && (
        <Sheet title={t`Whose sales?`} onClose={() => setChoosing(false)}>
          <EmployeeChoices value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
