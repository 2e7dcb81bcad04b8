// Bits are strings of '0' and '1', which is adequate for headers of a few bytes.

export interface BitReader {
  /** Reads u(n). */
  readBits(bitCount: number): number;
  /** Reads ue(v). It also skips an se(v), which has the same length. */
  readExpGolomb(): number;
}

export function encodeBits(value: number, bitCount: number): string {
  return bitCount === 0 ? '' : (value % 2 ** bitCount).toString(2).padStart(bitCount, '0');
}

export function encodeExpGolomb(value: number): string {
  const bits = (value + 1).toString(2);
  return bits.padStart(2 * bits.length - 1, '0');
}

/** Reads a NAL unit from its header byte on, without emulation prevention bytes. Bits past its end are 1. */
export function createBitReader(nalUnit: Uint8Array): BitReader {
  const bits = [...nalUnit]
    .filter((byte, index) => !(byte === 3 && nalUnit[index - 1] === 0 && nalUnit[index - 2] === 0))
    .map((byte) => encodeBits(byte, 8))
    .join('');
  let position = 0;

  function readBits(bitCount: number): number {
    position += bitCount;
    return parseInt(`0${bits.slice(position - bitCount, position).padEnd(bitCount, '1')}`, 2);
  }

  return {
    readBits,
    readExpGolomb() {
      let zeroCount = 0;
      while (readBits(1) === 0) zeroCount += 1;
      return 2 ** zeroCount - 1 + readBits(zeroCount);
    },
  };
}

/** Adds the trailing bits, emulation prevention bytes and a 4-byte length prefix. */
export function createNalUnit(bits: string): Uint8Array {
  const bytes: number[] = [];
  for (const byteBits of `${bits}1`.match(/.{1,8}/g) ?? []) {
    const byte = parseInt(byteBits.padEnd(8, '0'), 2);
    if (byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0) bytes.push(3);
    bytes.push(byte);
  }
  const nalUnit = Uint8Array.of(0, 0, 0, 0, ...bytes);
  new DataView(nalUnit.buffer).setUint32(0, bytes.length);
  return nalUnit;
}

/** Splits a packet of NAL units with 4-byte length prefixes. */
export function splitNalUnits(packet: Uint8Array): Uint8Array[] {
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const nalUnits = [];
  for (let offset = 0; offset + 4 < packet.length; offset += 4 + view.getUint32(offset)) {
    nalUnits.push(packet.subarray(offset + 4, offset + 4 + view.getUint32(offset)));
  }
  return nalUnits;
}
