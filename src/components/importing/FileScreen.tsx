import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import type { OpenFile } from './openFile';
import { Screen } from '../navigation/Screen';
import { RoundButton } from '../ui/RoundButton';

interface Props extends Omit<ComponentProps<typeof Screen>, 'title'> {
  file: Pick<OpenFile<string>, 'title' | 'name' | 'close'>;
}

export function FileScreen({ file, ...screen }: Props) {
  return (
    <Screen
      title={file.title}
      subtitle={file.name}
      actions={<RoundButton icon="close" label={t`Choose another file`} onPress={file.close} />}
      offlineMessage={t`You're offline. Importing needs a connection.`}
      {...screen}
    />
  );
}
