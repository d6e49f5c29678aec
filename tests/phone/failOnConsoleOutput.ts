import { format } from 'node:util';

const IGNORED_MESSAGES = [
  // Responses from the real server arrive outside `act`.
  'not wrapped in act',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id",
];

let messages = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!IGNORED_MESSAGES.some((ignored) => message.includes(ignored))) messages.push(message);
}

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => expect(messages).toEqual([]));
