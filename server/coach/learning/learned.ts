import { readFileSync, writeFileSync } from "node:fs";
import { deserialize, serialize } from "node:v8";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import type { Weights } from "./classifier";

/** What `npm run coach:learn` draws from the notes and the example questions. */
export interface Learned {
  /** Of all that it was learned from, which shows when it is out of date. */
  fingerprint: string;
  /** How often the examples use each word. */
  uses: [string, number][];
  /** The request that each short wording makes. A few words are too few to classify surely. */
  requests: Map<string, string>;
  routes: Weights;
  roles: Weights;
  readings: Weights;
}

export const writeLearned = (file: string, learned: Learned) =>
  writeFileSync(file, brotliCompressSync(serialize(learned)));

export const readLearned = (file: string): Learned => deserialize(brotliDecompressSync(readFileSync(file)));
