import { outcomeOfStatus, outcomeOfSubmission, pauseAskedFor } from './replies';

const reply = (status, body) => ({ status, text: typeof body === 'string' ? body : JSON.stringify(body) });

test.each([
  [200, { transaction_id: 'a1' }, { stage: 'received', transaction_id: 'a1' }],
  [201, { transaction_id: 7 }, { stage: 'received', transaction_id: '7' }],
  [400, { message: 'Sai', messages: ['lô'] }, { stage: 'refused', error: 'Sai\nlô' }],
  [403, 'Forbidden', { stage: 'refused', error: 'HTTP 403 Forbidden' }],
  [200, '<html>', { stage: 'unknown', error: 'outcome unknown: HTTP 200 <html>' }],
  [302, '', { stage: 'unknown', error: 'outcome unknown: HTTP 302' }],
  [408, '', { stage: 'unknown', error: 'outcome unknown: HTTP 408' }],
  [500, { transaction_id: 'a1', message: 'Lỗi' }, { stage: 'unknown', error: 'outcome unknown: Lỗi' }],
])('a submission answered %d %j', (status, body, outcome) => {
  expect(outcomeOfSubmission(reply(status, body))).toEqual(outcome);
});

test.each([
  [200, { status: 'COMPLETED', messages: null }, { stage: 'sent' }],
  [200, { status: 'Accepted' }, { stage: 'received' }],
  [
    200,
    { status: 'Rejected', messages: ['a', { field: 'b' }] },
    { stage: 'refused', error: 'a\n{"field":"b"}' },
  ],
  [200, { status: 'error', messages: [] }, { stage: 'refused', error: 'error' }],
  [500, { status: 'error' }, { stage: 'received' }],
  [404, '', { stage: 'received' }],
])('a status call answered %d %j', (status, body, outcome) => {
  expect(outcomeOfStatus(reply(status, body))).toEqual(outcome);
});

test('error text is cut to something that the database can store', () => {
  const message = `\0${'x'.repeat(1_998)}💊`;
  expect(outcomeOfSubmission(reply(400, { message })).error).toBe('x'.repeat(1_998));
});

test('Retry-After is read as seconds or a date, within bounds', () => {
  expect(['3', '0', '86400', null, 'soon'].map(pauseAskedFor)).toEqual([3_000, 1_000, 900_000, 5_000, 5_000]);
  jest.useFakeTimers({ now: Date.parse('2027-01-07T00:00:00Z') });
  expect(pauseAskedFor('Thu, 07 Jan 2027 00:00:30 GMT')).toBe(30_000);
  jest.useRealTimers();
});
