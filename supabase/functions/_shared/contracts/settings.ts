import { z } from 'zod';

import { invite, pharmacy, profile, supplier } from './account.ts';
import { edge, rpc } from './contract.ts';
import { id, instant, label, optionalLabel, prose, wholeNumber } from './fields.ts';
import { PROVINCES } from './provinces.ts';

export const pharmacySettings = z.object({
  name: label,
  license_no: label,
  province: z.enum(PROVINCES),
  district: label,
  address: prose,
  phone: optionalLabel,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  expiry_window_days: wholeNumber('days', 1, 730),
  online_orders_on: z.boolean(),
});

export const supplierSettings = z.object({
  address: prose,
  phone: optionalLabel,
  delivery_days: wholeNumber('days', 0, 60),
});

// Each update changes only the fields that it is given.
export const updatePharmacy = rpc('update_pharmacy', pharmacySettings.partial(), pharmacy);
export const updateSupplier = rpc('update_supplier', supplierSettings.partial(), supplier);
export const updateProfile = rpc(
  'update_profile',
  z.object({ name: label, phone: optionalLabel }).partial(),
  profile,
);

export const updateMember = rpc(
  'update_member',
  z.object({ id, role: z.enum(['owner', 'staff']).optional(), active: z.boolean().optional() }),
  profile,
);

export const pharmacyTeam = rpc('pharmacy_team', z.object({}), invite.extend({ members: z.array(profile) }));

const deletionRequest = z.object({ id, at: instant, status: z.enum(['open', 'done']) });

export const deletionOutlook = rpc(
  'deletion_outlook',
  z.object({}),
  z.object({ request: deletionRequest.nullable(), closes_business: z.boolean() }),
);
export const requestDeletion = rpc('request_deletion', z.object({}), deletionRequest);
export const completeDeletion = edge('delete_request', z.object({ id }), deletionRequest);
export const openDeletionRequests = rpc(
  'open_deletion_requests',
  z.object({}),
  z.object({
    requests: z.array(
      z.object({
        id,
        at: instant,
        name: z.string().nullable(),
        role: z.string().nullable(),
        business: z.string().nullable(),
        closes_business: z.boolean(),
      }),
    ),
  }),
);
