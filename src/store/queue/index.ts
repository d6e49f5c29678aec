export { type QueueItem, useQueue, useWaitingCount } from './items';
export { startQueue } from './lifecycle';
export { sendWaiting } from './sender';
export { submitSale, submitStockCheck } from './submit';
