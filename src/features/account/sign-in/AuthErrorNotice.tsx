import { Notice } from '@/components/ui/Notice';

import { describeAuthError } from './auth';

export function AuthErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={describeAuthError(error)} /> : null;
}
