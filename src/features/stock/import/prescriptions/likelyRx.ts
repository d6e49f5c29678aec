import type { Product } from '@contracts/stockCopy';
import { fold } from '@rules/text';

/** Parts of international names that mark a class of drug which is mostly sold on prescription. */
const STEMS = {
  infections: 'cill?in cef cepha amox mycin micin floxacin cyclin nidazol conazol ovir',
  heart: 'pril sartan statin olol dipin semid thiazid grel',
  diabetes: 'formin gliptin gliflozin gliclazid glimepirid insulin',
  steroids: 'predni methason metason cinolon',
  others: 'coxib oxicam prazol lukast afil azepam oxetin triptylin gabapentin pregabalin tramadol',
};

const ANY_STEM = new RegExp(Object.values(STEMS).join(' ').replaceAll(' ', '|'));

/** Only a place to start looking: the owner decides, by what the pack says. */
export const isLikelyRx = ({ name, ingredient }: Pick<Product, 'name' | 'ingredient'>) =>
  ANY_STEM.test(fold(`${name} ${ingredient}`));
