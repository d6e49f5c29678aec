const { Buffer } = require('node:buffer');

/** True for both forms of Supabase's secret key: `sb_secret_…` and the older service-role JWT. */
module.exports = (key = '') =>
  key.includes('sb_secret_') || Buffer.from(key.split('.')[1] ?? '', 'base64url').includes('service_role');
