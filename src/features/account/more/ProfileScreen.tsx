import { t } from '@lingui/core/macro';

import { useRecordForm } from '@/components/forms/useRecordForm';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Totals';
import { useSession } from '@/store/session';
import { id } from '@contracts/fields';
import { updateProfile } from '@contracts/settings';

import { PhoneField, UserNameField } from '../AccountFields';
import { SettingsForm } from './SettingsForm';

const schema = updateProfile.input.extend({ id });

export function ProfileScreen() {
  const { login, profile } = useSession();
  const form = useRecordForm(schema, { ...profile }, 'profile-settings');
  const { control } = form;
  return (
    <SettingsForm title={t`Profile`} contract={updateProfile} record={{ ...profile }} form={form}>
      <Card>
        <UserNameField control={control} name="name" />
        <PhoneField control={control} name="phone" />
        <Fact label={t`E-mail`} value={login?.email ?? ''} />
      </Card>
    </SettingsForm>
  );
}
