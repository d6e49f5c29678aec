import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Touch } from '@/components/ui/Touch';
import { useCommand } from '@/hooks/useCommand';
import { formatPercent } from '@/lib/format';
import { showToast, toastError } from '@/store/toast';
import { assignTier, type Customer, type Tier } from '@contracts/catalog';

function describeTerms(tier: Tier | null) {
  const rate = tier && formatPercent(tier.percent);
  return rate ? t`${rate} off every order` : t`Pays list prices`;
}

interface Props {
  customer: Customer;
  tiers: Tier[];
  onClose: () => void;
}

export function AssignSheet({ customer, tiers, onClose }: Props) {
  const { id: pharmacy_id, name, tier_id: presentId } = customer;
  const undo = useCommand(assignTier, { onError: toastError });
  const { mutate, isPending, error, variables } = useCommand(assignTier, {
    onSuccess: ({ tier_id }) => {
      const tier = tiers.find(({ id }) => id === tier_id)?.name;
      const outcome = tier ? t`${name} is now in the ${tier} tier` : t`${name} now pays list prices`;
      showToast(outcome, () => undo.mutate({ pharmacy_id, tier_id: presentId }));
      onClose();
    },
  });
  const chosenId = isPending ? variables.tier_id : presentId;

  return (
    <Sheet title={name} subtitle={customer.license_no} onClose={onClose}>
      <View role="radiogroup" aria-label={t`Tiers`} className="gap-2">
        {[...tiers, null].map((tier) => {
          const id = tier?.id ?? null;
          const chosen = id === chosenId;
          return (
            <Touch
              key={id ?? 'none'}
              role="radio"
              aria-checked={chosen}
              disabled={isPending}
              onPress={() => mutate({ pharmacy_id, tier_id: id })}
            >
              <Row
                surface="inset"
                title={tier?.name ?? t`No tier`}
                detail={describeTerms(tier)}
                trailing={
                  <Icon
                    name={chosen ? 'radio-button-on' : 'radio-button-off'}
                    tone={chosen ? 'accent' : 'muted'}
                    size={24}
                  />
                }
              />
            </Touch>
          );
        })}
      </View>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
