import { plural } from '@lingui/core/macro';

export const countLots = (count: number) => plural(count, { one: '# lot', other: '# lots' });
