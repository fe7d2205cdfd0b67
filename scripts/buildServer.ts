import { cpSync, rmSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";

const ROOT = path.join(__dirname, "..");
const OUTPUT = path.join(ROOT, "dist/server");

/** Read at run time from beside the code. */
const DATA = ["server/migrations", "server/coach/notes", "server/coach/learned.bin"];

rmSync(OUTPUT, { recursive: true, force: true });
buildSync({
  absWorkingDir: ROOT,
  entryPoints: ["server/main.ts"],
  outdir: OUTPUT,
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20",
  sourcemap: true,
});
for (const source of DATA) {
  cpSync(path.join(ROOT, source), path.join(OUTPUT, path.basename(source)), { recursive: true });
}
