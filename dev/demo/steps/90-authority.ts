import { addDays, today } from '@/lib/clock';
import { authorityConnect, setAuthorityStart } from '@contracts/authority';

import { STAND_IN_LOGIN } from '../../authority/server';
import { exportToStandIn, requireStandIn } from '../../authority/standIn';
import { database } from '../../localSupabase';
import type { Demo } from '../businesses';

/** Reporting since yesterday, whose records are sent. Of today's, one was refused and one got no answer. */
export default async function addAuthorityRecords({ owner }: Demo) {
  const yesterday = addDays(today(), -1);
  await requireStandIn(owner);
  await owner.send(authorityConnect, { login: STAND_IN_LOGIN });
  await owner.send(setAuthorityStart, {
    starts_at: `${yesterday}T00:00:00+07:00`,
    opening_already_sent: false,
  });
  await exportToStandIn(owner, { from: yesterday, to: yesterday });

  // Written here because the lenient stand-in refuses nothing.
  const failures = {
    refused: 'Số lượng xuất vượt quá tồn kho của lô',
    unknown: 'outcome unknown: HTTP 502 Bad Gateway',
  };
  for (const [stage, error] of Object.entries(failures)) {
    await database()`
      update authority_records as entry
      set stage = ${stage}, error = ${error}, attempt = 1, claimed_at = now(), payload = private.authority_content(entry)
      where id = (select id from authority_records where pharmacy_id = ${owner.pharmacy.id}
                  and kind = 'sale' and stage = 'waiting' order by at limit 1)`;
  }
}
