export const onlineOrderRefusals = {};
