import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

// Fails the build if a release bundle holds any of the project's tooling. A source map lists every file that went in.

const DIST = path.join(__dirname, "../dist");
const BUNDLE_FOLDERS = ["server", "phone/_expo/static/js/ios", "phone/_expo/static/js/android"];
const TOOLING = /^(dev|bench|e2e|__tests__)\//;

/** As paths from the project's root. */
function sourcesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => (JSON.parse(readFileSync(path.join(folder, name), "utf8")) as { sources: string[] }).sources)
    .map((source) => source.replaceAll("\\", "/").replace(/^[./]+/, ""));
}

for (const folder of BUNDLE_FOLDERS) {
  const sources = sourcesIn(path.join(DIST, folder));
  // Every bundle has this file, so missing it means that the check would see nothing.
  if (!sources.includes("records/schemas.ts")) throw new Error(`dist/${folder} has no source map that lists our files`);
  const strays = sources.filter((source) => TOOLING.test(source));
  if (strays.length > 0) throw new Error(`dist/${folder} must not hold ${strays.join(", ")}`);
  console.log(`dist/${folder}: ${sources.length} files, none from dev/`);
}
