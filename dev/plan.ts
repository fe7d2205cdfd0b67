import { createInterface } from "node:readline";
import { answerPlanRequest } from "./planRequest";

// `npm run plan`: a JSON request a line in, a JSON plan a line out.
createInterface({ input: process.stdin }).on("line", (line) => {
  if (line.trim() !== "") console.log(JSON.stringify(answerPlanRequest(line)));
});
