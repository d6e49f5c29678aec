import { t } from '@lingui/core/macro';

import { goBack } from '@/components/navigation/goBack';
import { showToast } from '@/store/toast';

export function leaveSaved() {
  showToast(t`Saved`);
  goBack();
}
