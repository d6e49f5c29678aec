import { Redirect } from 'expo-router';

import { stageOf, useSession } from '@/store/session';

const START_OF_STAGE = {
  'signed-out': '/sign-in',
  'choosing-path': '/welcome',
  'awaiting-approval': '/awaiting-approval',
  pharmacy: '/home',
  supplier: '/supplier/orders',
};

export default function Start() {
  return <Redirect href={START_OF_STAGE[useSession(stageOf)]} />;
}
