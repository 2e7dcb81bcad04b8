// Comments name the syntax elements of ITU-T H.264, sections 7.3.3 and 7.3.4.
import { AppError } from '@/core/errors';

import {
  createBitReader,
  createNalUnit,
  encodeBits,
  encodeExpGolomb,
  splitNalUnits,
} from './bitstream';
import type { ParameterSets } from './parameter-sets';

const NON_IDR_SLICE = 1;
const IDR_SLICE = 5;
const P_SLICE_TYPE = 5;
const MAX_HEADER_BYTE_COUNT = 24;

/** Throws unless `packet` is a short-term reference frame that uses `parameters`. */
function parseSliceHeader(packet: Uint8Array, parameters: ParameterSets) {
  const slice = splitNalUnits(packet).find(([header = 0]) =>
    [NON_IDR_SLICE, IDR_SLICE].includes(header % 32),
  );
  if (!slice) throw new AppError('encodingFailed', 'packet has no slice');
  const { readBits, readExpGolomb } = createBitReader(slice.subarray(0, MAX_HEADER_BYTE_COUNT));
  const isReference = readBits(3) > 0;
  const isIdr = readBits(5) === IDR_SLICE;
  readExpGolomb(); // first_mb_in_slice
  readExpGolomb(); // slice_type
  const pictureParameterSetId = readExpGolomb();
  const frameNumber = readBits(parameters.frameNumberBitCount);
  if (isIdr) readExpGolomb(); // idr_pic_id
  const pictureOrder = readBits(parameters.pictureOrderBitCount);
  // no_output_of_prior_pics_flag, long_term_reference_flag
  const isLongTerm = isIdr && readBits(2) % 2 === 1;
  if (!isReference || isLongTerm || pictureParameterSetId !== parameters.pictureParameterSetId) {
    throw new AppError('encodingFailed', 'a skip frame cannot refer to packet');
  }
  return { frameNumber, pictureOrder };
}

/**
 * Returns `frameCount` packets that repeat the picture of `previousPacket` exactly: P frames in
 * which every macroblock is skipped. An encoder compares every pixel to arrive at the same frames.
 */
export function createSkipFrames(
  previousPacket: Uint8Array,
  parameters: ParameterSets,
  frameCount: number,
): Uint8Array[] {
  const { frameNumber, pictureOrder } = parseSliceHeader(previousPacket, parameters);
  return Array.from({ length: frameCount }, (_, index) =>
    createNalUnit(
      [
        encodeBits(3, 3), // forbidden_zero_bit, nal_ref_idc
        encodeBits(NON_IDR_SLICE, 5),
        encodeExpGolomb(0), // first_mb_in_slice
        encodeExpGolomb(P_SLICE_TYPE),
        encodeExpGolomb(parameters.pictureParameterSetId),
        encodeBits(frameNumber + index + 1, parameters.frameNumberBitCount),
        encodeBits(pictureOrder + 2 * (index + 1), parameters.pictureOrderBitCount),
        '1', // num_ref_idx_active_override_flag
        encodeExpGolomb(0), // num_ref_idx_l0_active_minus1
        '0', // ref_pic_list_modification_flag_l0
        '0', // adaptive_ref_pic_marking_mode_flag
        encodeExpGolomb(0), // slice_qp_delta
        parameters.hasDeblockingControl ? encodeExpGolomb(1) : '', // disable_deblocking_filter_idc
        encodeExpGolomb(parameters.macroblockCount), // mb_skip_run
      ].join(''),
    ),
  );
}
