export const importRefusals = {};
