import { cpSync, rmSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";

const ROOT = path.join(__dirname, "..");
const OUTPUT = path.join(ROOT, "dist/server");

/** Read at run time from beside the code. */
const DATA_FOLDERS = ["server/migrations", "server/coach/notes"];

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
for (const folder of DATA_FOLDERS) {
  cpSync(path.join(ROOT, folder), path.join(OUTPUT, path.basename(folder)), { recursive: true });
}
