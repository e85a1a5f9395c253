import { sql, type Column, type SQL } from 'drizzle-orm';

export function convertVectorToBytes(vector: Float32Array): Uint8Array {
  return new Uint8Array(vector.slice().buffer);
}

export function convertBytesToVector(bytes: Uint8Array): Float32Array {
  return new Float32Array(bytes.slice().buffer);
}

export function computeMeanVector(vectors: Float32Array[]): Float32Array {
  return vectors[0].map(
    (_value, index) => vectors.reduce((sum, vector) => sum + vector[index], 0) / vectors.length
  );
}

function computeDotProduct(left: Float32Array, right: Float32Array): number {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

/** Returns the part of `vector` that is orthogonal to `direction`. */
export function removeProjection(vector: Float32Array, direction: Float32Array): Float32Array {
  const ratio = computeDotProduct(vector, direction) / computeDotProduct(direction, direction);
  return vector.map((value, index) => value - ratio * direction[index]);
}

/** The cosine similarity of a float32 column and `vector`. */
export function selectSimilarity(column: Column, vector: Float32Array): SQL<number> {
  return sql<number>`(1 - vec_distance_cosine(${column}, ${convertVectorToBytes(vector)}))`;
}
