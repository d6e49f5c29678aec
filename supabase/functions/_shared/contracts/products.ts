export const productRefusals = {};
