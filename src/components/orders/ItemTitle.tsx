import { Text } from '@/components/ui/Text';
import { type DescribedItem, formatItemSubtitle, formatItemTitle } from '@/lib/describePack';
import { dotted } from '@/lib/format';

interface Props {
  item: DescribedItem;
  /** Appended to the subtitle. */
  suffix?: string | false | null;
}

/** A catalog item's name and strength, above its maker and pack. */
export function ItemTitle({ item, suffix }: Props) {
  return (
    <>
      <Text variant="row">{formatItemTitle(item)}</Text>
      <Text variant="detail">{dotted(formatItemSubtitle(item), suffix)}</Text>
    </>
  );
}
