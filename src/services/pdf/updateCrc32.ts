import { buf as updateBytewise } from 'crc-32';

const WORD_BYTES = 4;
const HALF_WORD_BITS = 16;

let tables: { low: Int32Array; high: Int32Array } | undefined;

/** What each value of the half-word at `bitOffset` contributes to the next CRC register. */
function createTable(bitOffset: number): Int32Array {
  const table = new Int32Array(2 ** HALF_WORD_BITS);
  for (let bit = 1; bit < table.length; bit *= 2) {
    const bitEntry = ~updateBytewise(new Uint8Array(WORD_BYTES), ~(bit << bitOffset));
    // A CRC is linear, so an entry is the XOR of the entries of its bits.
    for (let value = 0; value < bit; value++) table[bit + value] = bitEntry ^ (table[value] ?? 0);
  }
  return table;
}

/**
 * Continues the signed CRC-32 `seed` over `bytes`, whose `byteOffset` must be a multiple of 4.
 * It reads little-endian words, which without a JIT is twice as fast as the library's byte loop.
 */
export function updateCrc32(bytes: Uint8Array, seed: number): number {
  tables ??= { low: createTable(0), high: createTable(HALF_WORD_BITS) };
  const { low, high } = tables;
  const wordCount = Math.floor(bytes.length / WORD_BYTES);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let register = ~seed;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index] ?? 0;
    register = (low[register & 0xffff] ?? 0) ^ (high[register >>> 16] ?? 0);
  }
  return updateBytewise(bytes.subarray(words.byteLength), ~register);
}
