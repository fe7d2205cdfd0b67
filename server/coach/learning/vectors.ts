export type Vector = Float32Array | Int8Array;

/** A view of one among vectors that lie end to end. */
export const rowOf = (vectors: Vector, row: number, size: number) => vectors.subarray(row * size, (row + 1) * size);

/** For vectors of an even size. Two sums side by side run faster than one. */
export function dot(one: Float32Array, other: Float32Array): number {
  let even = 0;
  let odd = 0;
  for (let at = 0; at < one.length; at += 2) {
    even += one[at]! * other[at]!;
    odd += one[at + 1]! * other[at + 1]!;
  }
  return even + odd;
}

export function addScaled(target: Vector, added: Vector, scale: number) {
  for (let at = 0; at < target.length; at++) target[at]! += scale * added[at]!;
}
