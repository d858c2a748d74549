import {readFile} from 'node:fs/promises';
import onnxProto, {type onnx} from 'onnx-proto';

const {AttributeProto, ModelProto, TensorProto} = onnxProto.onnx;

export interface GraphNode {
  opType: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

/** An editable ONNX model with float inputs and outputs. `nodes` are in execution order. */
export interface OnnxModel {
  opsetVersion: number;
  inputNames: string[];
  outputNames: string[];
  nodes: GraphNode[];
  constants: Map<string, onnx.ITensorProto>;
}

const IR_VERSION = 8;

export function createNode(
  opType: string,
  input: string[],
  output: string[],
  attributes: Record<string, number> = {},
): GraphNode {
  const attribute = Object.entries(attributes).map(([name, value]) =>
    Number.isInteger(value)
      ? {name, type: AttributeProto.AttributeType.INT, i: value}
      : {name, type: AttributeProto.AttributeType.FLOAT, f: value},
  );
  return {opType, input, output, attribute};
}

export function createConstant(values: Float32Array, dims: onnx.ITensorProto['dims']): onnx.ITensorProto {
  const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  return {dataType: TensorProto.DataType.FLOAT, dims, rawData};
}

/** Returns a copy of the values of the float tensor `name`. */
export function readConstant(model: OnnxModel, name: string): Float32Array {
  const rawData = model.constants.get(name)?.rawData;
  if (!rawData) {
    throw new Error(`The model has no constant named ${name}`);
  }
  return new Float32Array(new Uint8Array(rawData).buffer);
}

/** Reads a model whose weights are Constant nodes, as paddle2onnx writes it. */
export async function readModel(modelPath: string): Promise<OnnxModel> {
  const {graph, opsetImport} = ModelProto.decode(await readFile(modelPath));
  const {node, input, output} = graph as onnx.GraphProto;
  const nodes = node as GraphNode[];
  const constantNodes = nodes.filter(({opType}) => opType === 'Constant');
  return {
    opsetVersion: Number(opsetImport[0]!.version),
    inputNames: input.map(({name}) => name!),
    outputNames: output.map(({name}) => name!),
    nodes: nodes.filter(({opType}) => opType !== 'Constant'),
    constants: new Map(constantNodes.map(({output, attribute}) => [output[0]!, attribute[0]!.t!])),
  };
}

function describeValues(names: string[]): onnx.IValueInfoProto[] {
  return names.map((name) => ({name, type: {tensorType: {elemType: TensorProto.DataType.FLOAT}}}));
}

export function serializeModel({opsetVersion, inputNames, outputNames, nodes, constants}: OnnxModel): Uint8Array {
  const usedNames = new Set(nodes.flatMap((node) => node.input));
  const initializer = [...constants]
    .filter(([name]) => usedNames.has(name))
    .map(([name, tensor]) => ({...tensor, name}));
  return ModelProto.encode({
    irVersion: IR_VERSION,
    opsetImport: [{version: opsetVersion}],
    graph: {
      name: 'graph',
      node: nodes,
      initializer,
      input: describeValues(inputNames),
      output: describeValues(outputNames),
    },
  }).finish();
}
