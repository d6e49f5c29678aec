import { connect } from './connect';
import { localStatus } from './localStatus';

/** The project named by SUPABASE_URL and SUPABASE_SECRET_KEY, else the local one. */
export function operator() {
  const url = process.env.SUPABASE_URL;
  const key = process.env.SUPABASE_SECRET_KEY;
  if (url && key) return connect(url, key);
  if (url || key)
    throw new Error('Set both SUPABASE_URL and SUPABASE_SECRET_KEY, or neither for the local Supabase.');
  return connect(localStatus().url, localStatus().secretKey);
}
