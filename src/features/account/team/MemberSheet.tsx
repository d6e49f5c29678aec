import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { refreshSessionQuietly } from '@/store/session';
import type { Profile } from '@contracts/account';
import { updateMember } from '@contracts/settings';

import { describeRole } from '../describeRole';

interface Props {
  member: Profile;
  isSelf: boolean;
  onClose: () => void;
}

export function MemberSheet({ member: { id, name, role, active }, isSelf, onClose }: Props) {
  const update = useCommand(updateMember, {
    onSuccess: () => {
      onClose();
      if (isSelf) refreshSessionQuietly();
    },
  });
  const isOwner = role === 'owner';
  return (
    <Sheet title={name} subtitle={describeRole(role)} onClose={onClose}>
      <Text tone="muted">{t`Owners set prices, order from suppliers, void sales and see every report. A deactivated person loses access at once, and their records stay.`}</Text>
      {isSelf && <Notice message={t`This is you. Only another owner can undo a change.`} />}
      <ErrorNotice error={update.error} />
      {active && (
        <Button
          look="secondary"
          label={isOwner ? t`Change to staff` : t`Make an owner`}
          disabled={update.isPending}
          onPress={() => update.mutate({ id, role: isOwner ? 'staff' : 'owner' })}
        />
      )}
      <Button
        look={active ? 'danger' : 'primary'}
        label={active ? t`Deactivate` : t`Reactivate`}
        disabled={update.isPending}
        onPress={() => update.mutate({ id, active: !active })}
      />
    </Sheet>
  );
}
