import { buf as computeReferenceCrc32 } from 'crc-32';
import fc from 'fast-check';
import { computeCrc32 } from '../../src/formats/crc32';

test('agrees with a reference implementation at any length and alignment', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'medium' }),
      fc.nat(7),
      (buffer, offset) => {
        const bytes = buffer.subarray(offset);

        expect(computeCrc32(bytes)).toBe(computeReferenceCrc32(bytes));
      },
    ),
    { numRuns: 500 },
  );
});
