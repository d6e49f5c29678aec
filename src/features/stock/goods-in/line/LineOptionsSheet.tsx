import { t } from '@lingui/core/macro';

import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tile';
import { showToast } from '@/store/toast';
import type { Tone } from '@/theme/tokens';

import { describeTypedLot } from './lineWords';
import { withFreeLot, withNothingArrived, withoutLot } from '../draft/edits';
import { type Line, nameLine } from '../draft/line';
import type { DraftStore } from '../draft/store';

interface Props {
  draft: DraftStore;
  line: Line;
  onLink: () => void;
  onClose: () => void;
}

interface Option {
  when: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  act: () => void;
}

export function LineOptionsSheet({ draft, line, onLink, onClose }: Props) {
  const { key, item, product, lots } = line;
  const undoably = (message: string, edit: (line: Line) => Line) => {
    draft.revise(key, edit);
    showToast(message, () => draft.revise(key, () => line));
  };
  const remove = () => {
    const place = draft.getState().lines.indexOf(line);
    draft.setLines((lines) => lines.filter((other) => other !== line));
    showToast(t`Line removed`, () =>
      draft.setLines((lines) => [...lines.slice(0, place), line, ...lines.slice(place)]),
    );
  };

  const options: Option[] = [
    {
      when: true,
      icon: 'gift-outline',
      tone: 'deal',
      title: t`Add free goods`,
      detail: t`Buy 10, get 1: they lower the cost of each unit`,
      act: () => draft.revise(key, withFreeLot),
    },
    {
      when: item !== null && !line.showsCost,
      icon: 'cash-outline',
      tone: 'accent',
      title: t`Change the cost`,
      detail: t`When the invoice differs from the order`,
      act: () => draft.patch(key, { showsCost: true }),
    },
    {
      when: item !== null && product !== null,
      icon: 'link-outline',
      tone: 'info',
      title: t`Change the product or conversion`,
      detail: product?.name,
      act: onLink,
    },
    ...lots.map((lot, place): Option => ({
      when: lots.length > 1,
      icon: 'close-circle-outline',
      tone: 'muted',
      title: t`Remove this lot`,
      detail: describeTypedLot(lot),
      act: () => undoably(t`Lot removed`, (now) => withoutLot(now, place)),
    })),
    {
      when: item !== null,
      icon: 'remove-circle-outline',
      tone: 'warning',
      title: t`Didn't arrive`,
      detail: t`The supplier sees it as missing`,
      act: () => undoably(t`Marked as missing`, withNothingArrived),
    },
    { when: !item, icon: 'trash-outline', tone: 'danger', title: t`Remove this line`, act: remove },
  ];

  return (
    <Sheet title={nameLine(line)} onClose={onClose}>
      <Rows>
        {options
          .filter(({ when }) => when)
          .map(({ icon, tone, title, detail, act }, place) => (
            <Row
              key={place}
              leading={<Tile icon={icon} tone={tone} />}
              title={title}
              detail={detail}
              onPress={() => {
                onClose();
                act();
              }}
            />
          ))}
      </Rows>
    </Sheet>
  );
}
