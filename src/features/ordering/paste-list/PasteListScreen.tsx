import { plural, t } from '@lingui/core/macro';
import { getStringAsync } from 'expo-clipboard';
import { z } from 'zod';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useOnline } from '@/hooks/useOnline';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';

import { ListReview } from './ListReview';
import type { MatchedLine } from './matchList';
import { useListMatching } from './queries';
import { linesIn } from './readList';

const EXAMPLE = 'panadol extra 5 hộp\n2h efferalgan 500\n- Amox 500mg x10\n3. berberin: 20 lọ';

const schema = z.object({
  list: z
    .string()
    .trim()
    .refine((list) => list !== '' && linesIn(list).length <= LIMITS.documentLines, {
      params: { limit: 'lines', min: 1, max: LIMITS.documentLines },
    }),
});

export function PasteListScreen() {
  const { control, handleSubmit, getValues, setValue } = useZodForm(schema, { list: '' }, 'pasted-list');
  const matching = useListMatching();
  const isOnline = useOnline();

  const paste = async () => {
    // A browser rejects when reading the clipboard is not allowed.
    const copied = await getStringAsync().catch(() => '');
    if (!copied.trim()) return showToast(t`Nothing to paste. Copy the list first.`);
    setValue('list', linesIn(`${getValues('list')}\n${copied}`).join('\n'), { shouldValidate: true });
  };
  const keepOnly = (left: MatchedLine[]) => {
    const count = left.length;
    setValue('list', left.map(({ text }) => text).join('\n'));
    if (count) {
      showToast(
        plural(count, {
          one: "# line wasn't added. It is kept in Paste a list.",
          other: "# lines weren't added. They are kept in Paste a list.",
        }),
      );
    }
  };

  if (matching.data) return <ListReview matched={matching.data} onEdit={matching.reset} onAdded={keepOnly} />;
  return (
    <Screen
      title={t`Paste a list`}
      footer={
        <>
          <ErrorNotice error={matching.error} />
          <Button
            icon="search-outline"
            label={t`Find the items`}
            busy={matching.isPending}
            disabled={!isOnline}
            onPress={handleSubmit(({ list }) => matching.mutate(list))}
          />
        </>
      }
    >
      <Card>
        <TextField
          control={control}
          name="list"
          label={t`One item per line`}
          placeholder={EXAMPLE}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={{ height: 220, lineHeight: 24 }}
        />
        <Button
          small
          look="tinted"
          icon="clipboard-outline"
          label={t`Paste from clipboard`}
          onPress={paste}
        />
      </Card>
      <Row
        surface="card"
        leading={<Tile icon="chatbubbles-outline" tone="info" />}
        title={t`Write it as you would in a chat`}
        detail={t`Missing accents, short names and small typos are fine. You review every line first.`}
      />
    </Screen>
  );
}
