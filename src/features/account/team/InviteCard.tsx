import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { copyText, shareText } from '@/components/sharing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { renewInviteCode } from '@contracts/account';

export function InviteCard({ inviteCode }: { inviteCode: string }) {
  const [renewing, setRenewing] = useState(false);
  const close = () => setRenewing(false);
  const renew = useCommand(renewInviteCode, { onSuccess: close });
  const code = inviteCode.replace(/(.{4})(?!$)/g, '$1-');

  return (
    <Card
      title={t`Invite code`}
      action={<Button look="link" label={t`New code`} onPress={() => setRenewing(true)} className="-my-3" />}
    >
      <View className="rounded-inset bg-accent-tint p-4">
        <Text variant="title" tone="accent" selectable className="text-center">
          {code}
        </Text>
      </View>
      <Text variant="detail">{t`Anyone with this code can join as staff.`}</Text>
      <View className="flex-row gap-2">
        <Button
          small
          look="secondary"
          icon="copy-outline"
          label={t`Copy`}
          onPress={() => copyText(code)}
          className="flex-auto"
        />
        <Button
          small
          look="secondary"
          icon="share-outline"
          label={t`Share`}
          onPress={() => shareText(t`Sign up in Senkho and join our pharmacy with the invite code ${code}`)}
          className="flex-auto"
        />
      </View>
      {renewing && (
        <ConfirmSheet
          title={t`Make a new code?`}
          message={t`The old code stops working. Staff who have joined stay.`}
          confirmLabel={t`Make a new code`}
          command={renew}
          onConfirm={() => renew.mutate({})}
          onClose={close}
        />
      )}
    </Card>
  );
}
