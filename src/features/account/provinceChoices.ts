import { PROVINCES } from '@contracts/provinces';

export const PROVINCE_CHOICES = PROVINCES.map((province) => ({ value: province, label: province }));
