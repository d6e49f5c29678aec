export const restockRefusals = {};
