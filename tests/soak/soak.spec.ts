import { expect, test } from '@playwright/test';

import { dice, overBadNetwork } from './badNetwork';
import { FAIR_REFUSALS, JOBS } from './jobs';
import { database, startSupabase } from '../../dev/localSupabase';
import { sampleBarcode, sampleMedicine } from '../../dev/samples/medicines';
import { runSupabase } from '../../ops/localStatus';
import { connectToAuthority, exportNow, recordsOf } from '../support/authority';
import { givenOwner, givenProduct, givenSupplier, givenTier, inDays } from '../support/given';
import { times } from '../support/outcomes';

const SEED = Number(process.env.SOAK_SEED ?? 1);
const CLIENTS = 32;
const PHARMACIES = 8;
const TIER_PERCENTS = [0, 2.3, 5];
const PRODUCTS = 6;

async function givenShop(sellers) {
  const owner = await givenOwner();
  for (const seller of sellers) await givenTier(seller, owner, seller.percent);
  const lots = [
    { qty: 30, expiry: inDays(60) },
    { qty: 30, expiry: inDays(400) },
  ];
  const products = await Promise.all(
    times(PRODUCTS, (index) => {
      const { name, reg_no } = sampleMedicine(index);
      return givenProduct(owner, {
        name,
        reg_no,
        barcode: sampleBarcode(index),
        sell_price: 700 + index * 333,
        lots,
      });
    }),
  );
  const authority = await connectToAuthority(owner);
  await exportNow(owner);
  return { id: owner.pharmacy.id, owner, products, authority };
}

test('nothing is lost or doubled on a bad network, across a restart', async () => {
  const { commands } = test.info().project.metadata;
  const suppliers = await Promise.all(
    TIER_PERCENTS.map(async (percent) => ({
      ...(await givenSupplier({ items: times(PRODUCTS, (index) => ({ price: 4_750 + index * 1_111 })) })),
      percent,
    })),
  );
  const shops = await Promise.all(times(PHARMACIES, () => givenShop(suppliers)));

  const counts = { commands: 0 };
  const tally = (what) => (counts[what] = (counts[what] ?? 0) + 1);
  const acknowledged = new Set();

  async function phoneOf(person, seed) {
    const send = await overBadNetwork(person, dice(-seed), tally);
    return async (contract, input) => {
      if (tally('commands') === commands / 2) {
        runSupabase('stop');
        await startSupabase();
        tally('restarts');
      }
      const result = await send(contract, input);
      if (input.id) acknowledged.add(input.id);
      tally(result.outcome === 'flagged' ? 'flagged' : contract.name);
      return result;
    };
  }

  const sellers = await Promise.all(
    suppliers.map(async (seller, index) => ({
      ...seller,
      send: await phoneOf(seller, SEED * 100 + CLIENTS + index),
    })),
  );
  const clients = await Promise.all(
    times(CLIENTS, async (index) => {
      const shop = shops[index % PHARMACIES];
      return {
        shop,
        sellers,
        roll: dice(SEED * 100 + index),
        send: await phoneOf(shop.owner, SEED * 100 + index),
      };
    }),
  );

  const surprises = new Set();
  await Promise.all(
    clients.map(async (client) => {
      while (counts.commands < commands && surprises.size < 10) {
        const job = client.roll.pick(JOBS);
        await job(client).catch((error) =>
          FAIR_REFUSALS.includes(error.code)
            ? tally(error.code)
            : surprises.add(`${job.name}: ${error.message}`),
        );
      }
    }),
  );

  expect([...surprises]).toEqual([]);
  expect(acknowledged.size).toBeGreaterThan(commands / 4);
  const broken = await database().file(`${__dirname}/brokenPromises.sql`, [
    shops.map(({ id }) => id),
    [...acknowledged],
  ]);
  expect([...broken]).toEqual([]);

  for (const { owner, authority } of shops) {
    const held = (await authority.held()).map(({ reference_number }) => reference_number);
    const sent = (await recordsOf(owner)).filter(({ status }) => status === 'sent');
    expect(new Set(held).size).toBe(held.length);
    expect(held).toEqual(expect.arrayContaining(sent.map(({ reference }) => reference)));
    held.forEach(() => tally('held by the authority'));
  }
  expect(counts['held by the authority']).toBeGreaterThan(commands / 20);
  console.log(counts);
});
