import { router } from 'expo-router';

import type { DateRange } from '@/lib/dateRange';

export const openRecord = (id: string) => router.push(`/authority/records/${id}`);

export const openAuthorityAccount = () => router.push('/authority/account');

export const openGaps = ({ from, to }: DateRange) =>
  router.push(`/authority/missing-details?from=${from}&to=${to}`);
