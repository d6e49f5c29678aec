import { TICK_MS, watchHeldCodes } from './heldCodes';

function wait(codes, ms) {
  for (let passed = 0; passed < ms; passed += TICK_MS) codes.tick();
}

test('a code is held through short gaps, however it is padded, and let go once it has left the view', () => {
  const codes = watchHeldCodes();
  codes.hold('012345678905');
  wait(codes, 1_000);
  expect(['0012345678905', '00123'].map(codes.isHeld)).toEqual([true, false]);

  codes.hold('012345678905');
  wait(codes, 1_000);
  expect(codes.isHeld('012345678905')).toBe(true);
  wait(codes, 500);
  expect(codes.isHeld('012345678905')).toBe(false);
});
