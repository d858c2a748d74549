// PP-OCRv4 follows each backbone convolution with eight element-wise nodes: a scalar scale and bias, a hard-swish
// written as four nodes, and another scale and bias. Each is a pass over the whole tensor, and each forces ONNX Runtime
// out of its blocked (NCHWc) memory layout. These rewrites compute the same function and stay in that layout.
import {createConstant, createNode, readConstant, type GraphNode, type OnnxModel} from './onnx-model.ts';

interface ScalarAffine {
  inputName: string;
  scale: number;
  bias: number;
}

/** Returns the replacement of the matched nodes, or null to keep them. It may add constants to `model`. */
type Rewrite = (model: OnnxModel, matchedNodes: GraphNode[]) => GraphNode[] | null;

function rewriteSequences(model: OnnxModel, opTypes: string[], rewriteNodes: Rewrite): void {
  for (let index = 0; index + opTypes.length <= model.nodes.length; index++) {
    const candidates = model.nodes.slice(index, index + opTypes.length);
    const isMatch = candidates.every((node, offset) => node.opType === opTypes[offset]);
    const replacement = isMatch ? rewriteNodes(model, candidates) : null;
    if (replacement) {
      model.nodes.splice(index, opTypes.length, ...replacement);
    }
  }
}

function findScalarInput(model: OnnxModel, node: GraphNode): string | undefined {
  return node.input.find((name) => model.constants.get(name)?.rawData?.length === Float32Array.BYTES_PER_ELEMENT);
}

function parseScalarAffine(model: OnnxModel, multiply: GraphNode, add: GraphNode): ScalarAffine | null {
  const scaleName = findScalarInput(model, multiply);
  const biasName = findScalarInput(model, add);
  if (!scaleName || !biasName) {
    return null;
  }
  return {
    inputName: multiply.input.find((name) => name !== scaleName)!,
    scale: readConstant(model, scaleName)[0]!,
    bias: readConstant(model, biasName)[0]!,
  };
}

function updateConstant(model: OnnxModel, name: string, mapValue: (value: number, index: number) => number): void {
  model.constants.set(name, createConstant(readConstant(model, name).map(mapValue), model.constants.get(name)!.dims));
}

/** scale * conv(x; W, B) + bias = conv(x; scale * W, scale * B + bias) */
const foldAffineIntoPreviousConvolution: Rewrite = (model, [convolution, multiply, add]) => {
  const affine = parseScalarAffine(model, multiply!, add!);
  if (!affine) {
    return null;
  }
  const [, weightsName, biasesName] = convolution!.input;
  updateConstant(model, weightsName!, (weight) => affine.scale * weight);
  updateConstant(model, biasesName!, (bias) => affine.scale * bias + affine.bias);
  return [{...convolution!, output: add!.output}];
};

/** x * clip(x + 3, 0, 6) / 6 = x * hardSigmoid(x) */
const shortenHardSwish: Rewrite = (_model, [add, clip, , divide]) => {
  const inputName = add!.input[0]!;
  return [
    createNode('HardSigmoid', [inputName], clip!.output, {alpha: 1 / 6, beta: 0.5}),
    createNode('Mul', [inputName, ...clip!.output], divide!.output),
  ];
};

/** conv(scale * x + bias; W, B) = conv(x; scale * W, B + bias * sum(W)), unless the convolution pads x with zeros. */
const foldAffineIntoNextConvolution: Rewrite = (model, [multiply, add, convolution]) => {
  const affine = parseScalarAffine(model, multiply!, add!);
  const [inputName, weightsName, biasesName] = convolution!.input;
  const [, inputChannelCount, kernelHeight, kernelWidth] = model.constants.get(weightsName!)!.dims!.map(Number);
  const consumerCount = model.nodes.filter((node) => node.input.includes(inputName!)).length;
  if (!affine || inputName !== add!.output[0] || consumerCount > 1 || kernelHeight !== 1 || kernelWidth !== 1) {
    return null;
  }
  const weights = readConstant(model, weightsName!);
  updateConstant(model, biasesName!, (bias, channel) => {
    const channelWeights = weights.subarray(channel * inputChannelCount!, (channel + 1) * inputChannelCount!);
    return bias + affine.bias * channelWeights.reduce((sum, weight) => sum + weight);
  });
  updateConstant(model, weightsName!, (weight) => affine.scale * weight);
  return [{...convolution!, input: [affine.inputName, weightsName!, biasesName!]}];
};

/** scale * x + bias is a 1 x 1 depthwise convolution, which has an NCHWc kernel. */
const convertAffineToConvolution: Rewrite = (model, [convolution, hardSigmoid, hardSwish, multiply, add]) => {
  const affine = parseScalarAffine(model, multiply!, add!);
  if (!affine) {
    return null;
  }
  const channelCount = readConstant(model, convolution!.input[2]!).length;
  const weightsName = `${add!.output[0]}.weights`;
  const biasesName = `${add!.output[0]}.biases`;
  const weights = new Float32Array(channelCount).fill(affine.scale);
  model.constants.set(weightsName, createConstant(weights, [channelCount, 1, 1, 1]));
  model.constants.set(biasesName, createConstant(new Float32Array(channelCount).fill(affine.bias), [channelCount]));
  const depthwise = createNode('Conv', [affine.inputName, weightsName, biasesName], add!.output, {group: channelCount});
  return [convolution!, hardSigmoid!, hardSwish!, depthwise];
};

export function fuseNodes(stockModel: OnnxModel): OnnxModel {
  const model = {...stockModel, nodes: [...stockModel.nodes], constants: new Map(stockModel.constants)};
  rewriteSequences(model, ['Conv', 'Mul', 'Add'], foldAffineIntoPreviousConvolution);
  rewriteSequences(model, ['Add', 'Clip', 'Mul', 'Div'], shortenHardSwish);
  rewriteSequences(model, ['Mul', 'Add', 'Conv'], foldAffineIntoNextConvolution);
  rewriteSequences(model, ['Conv', 'HardSigmoid', 'Mul', 'Mul', 'Add'], convertAffineToConvolution);
  return model;
}
