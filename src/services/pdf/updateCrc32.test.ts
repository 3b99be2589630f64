import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { updateCrc32 } from './updateCrc32';

test('any sequence of chunks gives the CRC-32 that zlib gives', () => {
  const property = fc.property(fc.array(fc.uint8Array({ size: 'medium' })), (chunks) => {
    const signedCrc32 = chunks.reduce((seed, chunk) => updateCrc32(chunk, seed), 0);

    expect(signedCrc32 >>> 0).toBe(crc32(Buffer.concat(chunks)));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
