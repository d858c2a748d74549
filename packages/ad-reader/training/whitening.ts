/** Added to the diagonal, relative to its mean, so that directions without variance are not amplified without bound. */
const RIDGE = 1e-3;

/** Returns the lower triangular L for which L * transpose(L) is `matrix` with a ridge. */
function decomposeCholesky(matrix: Float32Array, size: number): Float64Array {
  const trace = matrix.reduce((sum, value, index) => (index % (size + 1) === 0 ? sum + value : sum), 0);
  const lower = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let remainder = matrix[row * size + column]!;
      for (let index = 0; index < column; index++) {
        remainder -= lower[row * size + index]! * lower[column * size + index]!;
      }
      lower[row * size + column] =
        row === column ? Math.sqrt(remainder + (RIDGE * trace) / size) : remainder / lower[column * size + column]!;
    }
  }
  return lower;
}

/**
 * Given the second moments of row vectors x (`size` x `size`, row-major), returns the matrix P for which the components
 * of x * P are uncorrelated with unit second moments: the transposed inverse of the Cholesky factor.
 */
export function computeWhiteningMatrix(secondMoments: Float32Array, size: number): Float32Array {
  const lower = decomposeCholesky(secondMoments, size);
  const whitening = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = row; column < size; column++) {
      let remainder = Number(row === column);
      for (let index = row; index < column; index++) {
        remainder -= lower[column * size + index]! * whitening[row * size + index]!;
      }
      whitening[row * size + column] = remainder / lower[column * size + column]!;
    }
  }
  return Float32Array.from(whitening);
}
