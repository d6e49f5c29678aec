import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { color } from '@/theme/tokens';

import type { IconName } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  share: () => Promise<unknown>;
}

/** Makes a file and hands it to the user: a template or an export. */
export function ShareRow({ icon, share, ...words }: Props) {
  const { mutate, isPending, error } = useMutation({ mutationFn: share });
  return (
    <>
      <Row
        {...words}
        leading={<Tile icon={icon} />}
        trailing={isPending && <ActivityIndicator color={color.accent} aria-hidden />}
        onPress={() => isPending || mutate()}
      />
      <ErrorNotice error={error} />
    </>
  );
}
