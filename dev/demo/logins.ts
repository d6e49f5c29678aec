export const DEMO_DOMAIN = 'demo.senkho.test';
export const DEMO_PASSWORD = 'senkho-demo';

export const DEMO_LOGINS = {
  owner: `owner@${DEMO_DOMAIN}`,
  staff: `staff@${DEMO_DOMAIN}`,
  supplier: `songmay@${DEMO_DOMAIN}`,
  'supplier 2': `trevang@${DEMO_DOMAIN}`,
  'supplier 3': `doico@${DEMO_DOMAIN}`,
  'supplier 4': `gionam@${DEMO_DOMAIN}`,
};

export const demoLogin = (who: keyof typeof DEMO_LOGINS) => ({
  email: DEMO_LOGINS[who],
  password: DEMO_PASSWORD,
});
