import { z } from 'zod';

import { rpc } from './contract.ts';
import { id, instant, label, optionalLabel, prose, taxCode } from './fields.ts';
import { PROVINCES } from './provinces.ts';
import { noDetails } from './refusal.ts';

export const role = z.enum(['owner', 'staff', 'supplier']);
export type Role = z.infer<typeof role>;

export const profile = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  role,
  active: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const pharmacy = z.object({
  id,
  name: z.string(),
  license_no: z.string(),
  province: z.enum(PROVINCES),
  district: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  expiry_window_days: z.number(),
  online_orders_on: z.boolean(),
});
export type Pharmacy = z.infer<typeof pharmacy>;

export const supplier = z.object({
  id,
  name: z.string(),
  tax_code: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  delivery_days: z.number(),
  approved: z.boolean(),
});

export const account = z.object({
  profile: profile.nullable(),
  pharmacy: pharmacy.nullable(),
  supplier: supplier.nullable(),
  /** They have no active profile because an owner deactivated it. */
  deactivated: z.boolean(),
});

export const myAccount = rpc('my_account', z.object({}), account.extend({ server_time: instant }));

const contact = { address: prose.optional(), phone: optionalLabel };
export const invite = z.object({ invite_code: z.string() });

export const createPharmacy = rpc(
  'create_pharmacy',
  z.object({
    user_name: label,
    name: label,
    license_no: label,
    province: z.enum(PROVINCES),
    district: label,
    ...contact,
  }),
  pharmacy.extend(invite.shape),
);

export const joinPharmacy = rpc('join_pharmacy', z.object({ user_name: label, invite_code: label }), profile);

export const registerSupplier = rpc(
  'register_supplier',
  z.object({ user_name: label, name: label, tax_code: taxCode, ...contact }),
  supplier,
);

export const renewInviteCode = rpc('renew_invite_code', z.object({}), invite);

export const approveSupplier = rpc(
  'approve_supplier',
  z.object({ supplier_id: id, approved: z.boolean().optional() }),
  supplier,
);

export const accountRefusals = {
  already_member: noDetails,
  membership_ended: noDetails,
  unknown_invite_code: noDetails,
  last_owner: noDetails,
};
