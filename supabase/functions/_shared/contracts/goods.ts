export const goodsRefusals = {};
