import { ByteBuffer } from 'flatbuffers';

export interface TfliteTensor {
  readonly name: string;
  readonly shape: readonly number[];
  readonly isFloat16: boolean;
  /** Empty unless the tensor is a constant. */
  readonly data: Uint8Array;
}

export interface TfliteOperator {
  /** The number of a built-in operator, or the name of a custom one. */
  readonly code: number | string;
  readonly inputs: readonly TfliteTensor[];
  readonly output: TfliteTensor;
  readonly options: FlatTable | null;
  readonly customOptions: Uint8Array<ArrayBuffer>;
}

export interface TfliteModel {
  readonly input: TfliteTensor;
  readonly operators: readonly TfliteOperator[];
}

// Field ids from TensorFlow Lite's schema.fbs, version 3.
const MODEL_FIELDS = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const CODE_FIELDS = { deprecatedBuiltinCode: 0, customCode: 1 };
const SUBGRAPH_FIELDS = { tensors: 0, inputs: 1, operators: 3 };
const TENSOR_FIELDS = { shape: 0, type: 1, buffer: 2, name: 3 };
const OPERATOR_FIELDS = { codeIndex: 0, inputs: 1, outputs: 2, options: 4, customOptions: 5 };
const BUFFER_DATA_FIELD = 0;
const FLOAT16_TYPE = 1;

/** A FlatBuffers table that is read by field id. An absent field is zero or empty. */
export class FlatTable {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  getInt8(fieldId: number): number {
    return this.readField(fieldId, (position) => this.buffer.readInt8(position)) ?? 0;
  }

  getInt32(fieldId: number): number {
    return this.readField(fieldId, (position) => this.buffer.readInt32(position)) ?? 0;
  }

  getTable(fieldId: number): FlatTable | null {
    return this.readField(fieldId, (position) => this.followOffset(position));
  }

  getTables(fieldId: number): FlatTable[] {
    return this.getElementPositions(fieldId).map((position) => this.followOffset(position));
  }

  getInt32Vector(fieldId: number): number[] {
    return this.getElementPositions(fieldId).map((position) => this.buffer.readInt32(position));
  }

  /** Returns a copy, so that the bytes are aligned for any typed array. */
  getBytes(fieldId: number): Uint8Array<ArrayBuffer> {
    const { start, length } = this.locateVector(fieldId);
    return new Uint8Array(this.buffer.bytes().subarray(start, start + length));
  }

  getString(fieldId: number): string {
    return new TextDecoder().decode(this.getBytes(fieldId));
  }

  private readField<Value>(fieldId: number, readValue: (position: number) => Value): Value | null {
    const offset = this.buffer.__offset(this.position, 4 + 2 * fieldId);
    return offset === 0 ? null : readValue(this.position + offset);
  }

  private followOffset(position: number): FlatTable {
    return new FlatTable(this.buffer, this.buffer.__indirect(position));
  }

  private locateVector(fieldId: number): { start: number; length: number } {
    const vector = this.readField(fieldId, (position) => ({
      start: this.buffer.__vector(position),
      length: this.buffer.__vector_len(position),
    }));
    return vector ?? { start: 0, length: 0 };
  }

  private getElementPositions(fieldId: number): number[] {
    const { start, length } = this.locateVector(fieldId);
    return Array.from({ length }, (_, index) => start + 4 * index);
  }
}

export function parseTflite(bytes: Uint8Array): TfliteModel {
  const buffer = new ByteBuffer(bytes);
  const model = new FlatTable(buffer, buffer.__indirect(0));
  const subgraph = model.getTables(MODEL_FIELDS.subgraphs)[0]!;
  const dataBuffers = model.getTables(MODEL_FIELDS.buffers);
  const codes = model
    .getTables(MODEL_FIELDS.operatorCodes)
    .map(
      (table) =>
        table.getString(CODE_FIELDS.customCode) || table.getInt8(CODE_FIELDS.deprecatedBuiltinCode),
    );
  const tensors = subgraph.getTables(SUBGRAPH_FIELDS.tensors).map((table) => ({
    name: table.getString(TENSOR_FIELDS.name),
    shape: table.getInt32Vector(TENSOR_FIELDS.shape),
    isFloat16: table.getInt8(TENSOR_FIELDS.type) === FLOAT16_TYPE,
    data: dataBuffers[table.getInt32(TENSOR_FIELDS.buffer)]!.getBytes(BUFFER_DATA_FIELD),
  }));
  const getTensors = (table: FlatTable, fieldId: number): TfliteTensor[] =>
    table.getInt32Vector(fieldId).map((tensorIndex) => tensors[tensorIndex]!);

  return {
    input: getTensors(subgraph, SUBGRAPH_FIELDS.inputs)[0]!,
    operators: subgraph.getTables(SUBGRAPH_FIELDS.operators).map((table) => ({
      code: codes[table.getInt32(OPERATOR_FIELDS.codeIndex)]!,
      inputs: getTensors(table, OPERATOR_FIELDS.inputs),
      output: getTensors(table, OPERATOR_FIELDS.outputs)[0]!,
      options: table.getTable(OPERATOR_FIELDS.options),
      customOptions: table.getBytes(OPERATOR_FIELDS.customOptions),
    })),
  };
}
