import { onnx } from 'onnx-proto';

export const { DataType } = onnx.TensorProto;
type ElementType = onnx.TensorProto.DataType;

/** A plain number is an integer attribute. */
type AttributeValue = number | readonly number[] | string | { readonly float: number };
export type Attributes = Readonly<Record<string, AttributeValue>>;

/** A plain value name is a float output. */
type GraphOutput = string | { readonly value: string; readonly dataType: ElementType };

const EMPTY_MODEL: onnx.IModelProto = { irVersion: 8, opsetImport: [{ domain: '', version: 17 }] };

function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  const { INT, INTS, STRING, FLOAT } = onnx.AttributeProto.AttributeType;
  if (typeof value === 'number') return { name, type: INT, i: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  if ('float' in value) return { name, type: FLOAT, f: value.float };
  return { name, type: INTS, ints: [...value] };
}

/** Builds or extends an ONNX model. Each `add` method returns the name of the new value. */
export class OnnxGraph {
  /** Inputs and outputs of the model that was passed to the constructor. */
  readonly originalInputNames: readonly string[];
  readonly originalOutputNames: readonly string[];
  readonly nodes: onnx.INodeProto[];
  readonly initializers: onnx.ITensorProto[];
  private readonly inputs: onnx.IValueInfoProto[];
  private readonly model: onnx.IModelProto;
  private valueCount = 0;

  /** Starts from the serialised `modelBytes`, whose opset then applies, or from an empty graph. */
  constructor(modelBytes?: Uint8Array) {
    this.model = modelBytes ? onnx.ModelProto.decode(modelBytes) : EMPTY_MODEL;
    const { node, initializer, input, output } = new onnx.GraphProto(this.model.graph ?? {});
    [this.nodes, this.initializers, this.inputs] = [node, initializer, input];
    this.originalInputNames = input.map(({ name }) => name ?? '');
    this.originalOutputNames = output.map(({ name }) => name ?? '');
  }

  /** A string in `shape` is a dynamic dimension. */
  addInput(name: string, elemType: ElementType, shape: readonly (number | string)[]): string {
    const dim = shape.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
    return name;
  }

  /** Feeds the consumers of the input `inputName` from `value` instead. */
  replaceInput(inputName: string, value: string): void {
    const inputIndex = this.inputs.findIndex(({ name }) => name === inputName);
    if (inputIndex < 0) throw new RangeError(`inputName must name an input, got ${inputName}`);
    this.inputs.splice(inputIndex, 1);
    this.nodes.push({ opType: 'Identity', input: [value], output: [inputName] });
  }

  getProducer(value: string): onnx.INodeProto {
    const producer = this.nodes.find(({ output }) => output!.includes(value));
    if (!producer) throw new RangeError(`value must be the output of a node, got ${value}`);
    return producer;
  }

  /** Returns the successive consumers of `node` that have `opTypes`, or null. */
  findChain(node: onnx.INodeProto, opTypes: readonly string[]): onnx.INodeProto[] | null {
    const chain = [node];
    for (const opType of opTypes) {
      const value = chain.at(-1)!.output![0]!;
      const consumer = this.nodes.find(
        (other) => other.opType === opType && other.input!.includes(value),
      );
      if (!consumer) return null;
      chain.push(consumer);
    }
    return chain.slice(1);
  }

  /** Feeds the consumers of `node` from `value` instead. */
  replaceNode(node: onnx.INodeProto, value: string): void {
    Object.assign(node, { opType: 'Identity', input: [value], attribute: [] });
  }

  /** Returns the elements of the float Constant node that produces `value`. */
  readFloats(value: string): Float32Array {
    const bytes = this.getProducer(value).attribute?.[0]?.t?.rawData;
    if (!bytes) throw new RangeError(`value must be the output of a Constant node, got ${value}`);
    return new Float32Array(Uint8Array.from(bytes).buffer);
  }

  addTensor(dataType: ElementType, data: ArrayBufferView, dims: readonly number[]): string {
    const name = this.createValueName();
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dataType, dims: [...dims], rawData });
    return name;
  }

  addFloats(values: readonly number[], dims: readonly number[] = [values.length]): string {
    return this.addTensor(DataType.FLOAT, Float32Array.from(values), dims);
  }

  addIntegers(values: readonly number[], dims: readonly number[] = [values.length]): string {
    return this.addTensor(DataType.INT64, BigInt64Array.from(values, BigInt), dims);
  }

  addNode(opType: string, inputs: readonly string[], attributes: Attributes = {}): string {
    const output = this.createValueName();
    this.appendNode(opType, inputs, [output], attributes);
    return output;
  }

  /** Returns the `count` largest values along the last axis, and their indices. */
  addTopK(value: string, count: number): [values: string, indices: string] {
    const outputs: [string, string] = [this.createValueName(), this.createValueName()];
    this.appendNode('TopK', [value, this.addIntegers([count])], outputs, {});
    return outputs;
  }

  addCast(value: string, dataType: ElementType): string {
    return this.addNode('Cast', [value], { to: dataType });
  }

  addReshape(value: string, shape: readonly number[]): string {
    return this.addNode('Reshape', [value, this.addIntegers(shape)]);
  }

  addTranspose(value: string, permutation: readonly number[]): string {
    return this.addNode('Transpose', [value], { perm: permutation });
  }

  addGather(value: string, indices: readonly number[], axis: number): string {
    return this.addNode('Gather', [value, this.addIntegers(indices)], { axis });
  }

  /** Serialises what `outputs` depend on, in topological order. Each key must be a new name. */
  serialize(outputs: Readonly<Record<string, GraphOutput>>): Uint8Array {
    const producers = new Map(
      this.nodes.flatMap((node) => (node.output ?? []).map((name) => [name, node] as const)),
    );
    const output = Object.entries(outputs).map(([name, source]) => {
      if (producers.has(name)) throw new RangeError(`output name ${name} is already in the graph`);
      const { value, dataType } =
        typeof source === 'string' ? { value: source, dataType: DataType.FLOAT } : source;
      producers.set(name, { opType: 'Identity', input: [value], output: [name] });
      return { name, type: { tensorType: { elemType: dataType } } };
    });

    const requiredNames = new Set<string | null | undefined>();
    const sortedNodes = new Set<onnx.INodeProto>();
    function visitValue(name: string): void {
      if (name === '' || requiredNames.has(name)) return;
      requiredNames.add(name);
      const producer = producers.get(name);
      producer?.input?.forEach(visitValue);
      if (producer) sortedNodes.add(producer);
    }
    Object.keys(outputs).forEach(visitValue);

    return onnx.ModelProto.encode({
      ...this.model,
      graph: {
        name: 'model',
        node: [...sortedNodes],
        initializer: this.initializers.filter(({ name }) => requiredNames.has(name)),
        input: this.inputs.filter(({ name }) => requiredNames.has(name)),
        output,
      },
    }).finish();
  }

  private createValueName(): string {
    return `added_${this.valueCount++}`;
  }

  appendNode(
    opType: string,
    inputs: readonly string[],
    outputs: string[],
    attributes: Attributes,
  ): void {
    const attribute = Object.entries(attributes).map((entry) => createAttribute(...entry));
    this.nodes.push({ opType, input: [...inputs], output: outputs, attribute });
  }
}
