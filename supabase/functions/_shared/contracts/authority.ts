export const authorityRefusals = {};
