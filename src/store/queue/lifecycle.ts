import { onResume } from '@/lib/network';

import { useSession } from '../session';
import { listItems, loadItems, useQueue } from './items';
import { sendWaiting } from './sender';

let opened: { authId?: string; loading?: Promise<void> } = {};

/** A queue belongs to a login and not to a profile, so that someone removed from a pharmacy still hands hers in. */
function followLogin() {
  const authId = useSession.getState().login?.auth_id;
  if (authId === opened.authId) return;
  useQueue.setState(({ sending }) => ({ ...useQueue.getInitialState(), sending }));
  const opening: typeof opened = { authId };
  opened = opening;
  if (!authId) return;
  opening.loading = loadItems(authId).then((items) => {
    if (opening !== opened) return;
    listItems(items);
    void sendWaiting();
  });
}

export const whenQueueOpen = async () => opened.loading;

/** Call once, after the session has been restored. */
export function startQueue() {
  useSession.subscribe(followLogin);
  onResume(() => void sendWaiting());
  followLogin();
  return whenQueueOpen();
}
