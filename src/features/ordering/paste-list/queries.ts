import { useMutation } from '@tanstack/react-query';

import { send } from '@/lib/send';
import { listCandidates } from '@contracts/marketplace';

import { matchList } from './matchList';

/** Matches when she asks and never by itself, since a refresh would undo her choices. */
export const useListMatching = () =>
  useMutation({ mutationFn: (list: string) => matchList(list, (input) => send(listCandidates, input)) });
