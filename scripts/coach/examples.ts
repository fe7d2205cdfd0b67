import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** What a number in an example stands for: `[8: fc to]`. */
export interface Mark {
  /** The example's text, up to and including the number. */
  upTo: string;
  reading?: string;
  role: string;
}

export interface Example {
  /** As it is written, with its marks. */
  line: string;
  text: string;
  marks: Mark[];
  /** The heading of the note that answers it, or the kind of request that it is. */
  route: string;
}

const MARK = /\[([^:\]]+): (?:(\w+) )?(\w+)\]/g;

const unmarked = (text: string) => text.replace(MARK, "$1");

export const parseExample = (line: string, route: string): Example => ({
  line,
  text: unmarked(line),
  marks: [...line.matchAll(MARK)].map(({ 0: mark, 2: reading, 3: role = "", index }) => ({
    upTo: unmarked(line.slice(0, index) + mark),
    reading,
    role,
  })),
  route,
});

const questionsIn = (text: string) => [...text.matchAll(/^- (.*\S)/gm)].map(([, question = ""]) => question);

const filesIn = (folder: string) =>
  readdirSync(folder)
    .filter((file) => file.endsWith(".md"))
    .map((file) => ({ name: path.basename(file, ".md"), text: readFileSync(path.join(folder, file), "utf8") }));

/** Those in `notes/` stand under their note's heading, and those in `requests/` in a file named for the request. */
export const readExamples = (folder: string): Example[] => [
  ...filesIn(path.join(folder, "notes"))
    .flatMap(({ text }) => text.split(/^## /m).slice(1))
    .flatMap((part) => questionsIn(part).map((line) => parseExample(line, part.split("\n", 1).join().trim()))),
  ...filesIn(path.join(folder, "requests")).flatMap(({ name, text }) =>
    questionsIn(text).map((line) => parseExample(line, name)),
  ),
];

/** Questions of any kind, which teach only what their numbers stand for. */
export const readNumberExamples = (folder: string) =>
  questionsIn(readFileSync(path.join(folder, "numbers.md"), "utf8")).map((line) => parseExample(line, ""));
