import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { DAY, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { inVietnam } from '@/lib/clock';
import { type ReportingSettings, setAuthorityStart } from '@contracts/authority';
import { day } from '@contracts/fields';
import { vietnamDay } from '@rules/days';

const schema = z.object({ firstDay: typed(DAY, day), opening_already_sent: z.boolean() });

interface Props {
  settings: ReportingSettings;
  onClose: () => void;
}

function StartForm({ settings, onClose }: Props) {
  const storedDay = vietnamDay(settings.starts_at);
  const { control, handleSubmit } = useZodForm(schema, {
    firstDay: DAY.write(storedDay),
    opening_already_sent: settings.opening_already_sent,
  });
  const save = useCommand(setAuthorityStart, { onSuccess: onClose });
  const submit = handleSubmit(({ firstDay, opening_already_sent }) => {
    const starts_at =
      firstDay === storedDay ? settings.starts_at : inVietnam(firstDay).startOf('day').toISOString();
    save.mutate({ starts_at, opening_already_sent });
  });

  return (
    <Fields onSubmit={submit}>
      <Text tone="muted">
        {t`Sales and goods in are reported from the start. The stock you held then is the opening balance, which the authority needs once.`}
      </Text>
      {!settings.start_fixed && (
        <TypedField
          control={control}
          name="firstDay"
          kind={DAY}
          label={t`Report from`}
          hint={t`Locked once the first record is sent`}
        />
      )}
      <ToggleField
        control={control}
        name="opening_already_sent"
        label={t`My old software already sent the opening balance`}
        detail={t`If so, Senkho won't send a second one`}
      />
      <ErrorNotice error={save.error} />
      <Button label={t`Save`} busy={save.isPending} onPress={submit} />
    </Fields>
  );
}

export function StartSheet(props: Props) {
  return (
    <Sheet title={t`Start of reporting`} onClose={props.onClose}>
      <StartForm {...props} />
    </Sheet>
  );
}
