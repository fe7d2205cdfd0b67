/** How surely a measurement is past a boundary that is only known to within about `blur`: from 0 to 1. */
export const above = (value: number, boundary: number, blur: number) => 1 / (1 + Math.exp((boundary - value) / blur));

export const below = (value: number, boundary: number, blur: number) => 1 - above(value, boundary, blur);

export const either = (...beliefs: number[]) => 1 - beliefs.reduce((doubt, belief) => doubt * (1 - belief), 1);
