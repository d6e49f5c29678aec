import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Monogram } from '@/components/ui/Tile';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { useSession } from '@/store/session';
import type { Profile } from '@contracts/account';
import { pharmacyTeam } from '@contracts/settings';

import { describeRole } from '../describeRole';
import { InviteCard } from './InviteCard';
import { MemberSheet } from './MemberSheet';

export function TeamScreen() {
  const team = useRead(pharmacyTeam, {});
  const ownId = useSession(({ profile }) => profile?.id);
  const [selectedMember, setSelectedMember] = useState<Profile>();
  return (
    <Screen title={t`Staff`} onRefresh={team.refetch}>
      <Loaded read={team}>
        {({ invite_code, members }) => (
          <>
            <InviteCard inviteCode={invite_code} />
            <Card>
              <Rows>
                {members.map((member) => (
                  <Row
                    key={member.id}
                    leading={<Monogram name={member.name} />}
                    title={member.name}
                    detail={dotted(member.id === ownId && t`You`, describeRole(member.role), member.phone)}
                    trailing={!member.active && <Pill label={t`Deactivated`} />}
                    onPress={() => setSelectedMember(member)}
                  />
                ))}
              </Rows>
            </Card>
          </>
        )}
      </Loaded>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isSelf={selectedMember.id === ownId}
          onClose={() => setSelectedMember(undefined)}
        />
      )}
    </Screen>
  );
}
