// Comments name the syntax elements of ITU-T H.264, sections 7.3.2.1.1 and 7.3.2.2.
import { AppError } from '@/core/errors';

import { type BitReader, createBitReader } from './bitstream';

const BASELINE_PROFILE = 66;
const MAIN_PROFILE = 77;
const HIGH_PROFILE = 100;

interface SequenceParameters {
  readonly frameNumberBitCount: number;
  /** 0 when the picture order follows the frame number. */
  readonly pictureOrderBitCount: number;
  readonly macroblockCount: number;
}

interface PictureParameters {
  readonly pictureParameterSetId: number;
  readonly hasDeblockingControl: boolean;
}

export type ParameterSets = SequenceParameters & PictureParameters;

function parseSequenceParameters({
  readBits,
  readExpGolomb,
}: BitReader): SequenceParameters | null {
  readBits(8); // NAL unit header
  const profile = readBits(8);
  readBits(16); // constraint_set_flags, level_idc
  readExpGolomb(); // seq_parameter_set_id
  if (profile === HIGH_PROFILE) {
    // 4:2:0, 8-bit luma and chroma, no transform bypass and no scaling matrix.
    if (readBits(7) !== 0b010_1_1_0_0) return null;
  } else if (profile !== BASELINE_PROFILE && profile !== MAIN_PROFILE) {
    return null;
  }
  const frameNumberBitCount = readExpGolomb() + 4;
  const pictureOrderType = readExpGolomb();
  if (pictureOrderType !== 0 && pictureOrderType !== 2) return null;
  const pictureOrderBitCount = pictureOrderType === 0 ? readExpGolomb() + 4 : 0;
  if (readExpGolomb() === 0) return null; // max_num_ref_frames
  readBits(1); // gaps_in_frame_num_value_allowed_flag
  const macroblockCount = (readExpGolomb() + 1) * (readExpGolomb() + 1);
  if (readBits(1) === 0) return null; // frame_mbs_only_flag
  return { frameNumberBitCount, pictureOrderBitCount, macroblockCount };
}

function parsePictureParameters({ readBits, readExpGolomb }: BitReader): PictureParameters | null {
  readBits(8); // NAL unit header
  const pictureParameterSetId = readExpGolomb();
  readExpGolomb(); // seq_parameter_set_id
  if (readBits(1) !== 0) return null; // entropy_coding_mode_flag
  if (readBits(1) !== 0) return null; // bottom_field_pic_order_in_frame_present_flag
  if (readExpGolomb() !== 0) return null; // num_slice_groups_minus1
  readExpGolomb(); // num_ref_idx_l0_default_active_minus1
  readExpGolomb(); // num_ref_idx_l1_default_active_minus1
  if (readBits(1) !== 0) return null; // weighted_pred_flag
  readBits(2); // weighted_bipred_idc
  readExpGolomb(); // pic_init_qp_minus26
  readExpGolomb(); // pic_init_qs_minus26
  readExpGolomb(); // chroma_qp_index_offset
  const hasDeblockingControl = readBits(1) === 1;
  readBits(1); // constrained_intra_pred_flag
  if (readBits(1) !== 0) return null; // redundant_pic_cnt_present_flag
  return { pictureParameterSetId, hasDeblockingControl };
}

/** Throws for Firefox's record, which repeats the header byte of each parameter set. */
export function checkConfigurationRecord(record: Uint8Array): void {
  const [profile, sequenceProfile] = [record[1], record[9]];
  if (profile !== sequenceProfile) {
    throw new AppError('encodingFailed', `record has profiles ${profile} and ${sequenceProfile}`);
  }
}

/**
 * Parses an AVCDecoderConfigurationRecord. Returns null unless it has 4-byte NAL unit lengths, one
 * parameter set of each kind, progressive frames, CAVLC and no weighted prediction.
 */
export function parseParameterSets(record: Uint8Array): ParameterSets | null {
  const [lengthSize = 0, sequenceSetCount = 0, lengthHigh = 0, lengthLow = 0] = record.subarray(4);
  const endOffset = 8 + 256 * lengthHigh + lengthLow;
  if (lengthSize % 4 !== 3 || sequenceSetCount % 32 !== 1 || record[endOffset] !== 1) return null;
  const sequence = parseSequenceParameters(createBitReader(record.subarray(8, endOffset)));
  const picture = parsePictureParameters(createBitReader(record.subarray(endOffset + 3)));
  return sequence && picture && { ...sequence, ...picture };
}
