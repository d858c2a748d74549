import {createSession, type FloatTensor} from '../src/onnx/create-session.ts';
import {createNode, type GraphNode} from '../src/onnx/onnx-model.ts';

type MatrixOperation = (left: FloatTensor, right: FloatTensor) => Promise<FloatTensor>;

export interface MatrixOperations {
  multiplyMatrices: MatrixOperation;
  /** transpose(left) * right */
  multiplyTransposed: MatrixOperation;
  /** The softmax of each row of left * right. */
  computeProbabilities: MatrixOperation;
}

async function createOperation(...nodes: GraphNode[]): Promise<MatrixOperation> {
  const runModel = await createSession({
    opsetVersion: 13,
    inputNames: ['left', 'right'],
    outputNames: ['result'],
    nodes,
    constants: new Map(),
  });
  return async (left, right) => (await runModel({left, right})).result as FloatTensor;
}

/** Runs the products in ONNX Runtime, whose vectorized kernels are many times faster than a JavaScript loop. */
export async function createMatrixOperations(): Promise<MatrixOperations> {
  return {
    multiplyMatrices: await createOperation(createNode('MatMul', ['left', 'right'], ['result'])),
    multiplyTransposed: await createOperation(createNode('Gemm', ['left', 'right'], ['result'], {transA: 1})),
    computeProbabilities: await createOperation(
      createNode('MatMul', ['left', 'right'], ['logits']),
      createNode('Softmax', ['logits'], ['result']),
    ),
  };
}
