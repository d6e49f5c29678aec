export const saleRefusals = {};
