import { isDeepStrictEqual } from 'node:util';

/** Jest's `toEqual` is several times slower, so it only reports a difference. */
export function expectEqual(received, expected) {
  if (!isDeepStrictEqual(received, expected)) {
    expect(received).toEqual(expected);
  }
}
