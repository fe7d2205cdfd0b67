import path from "node:path";
import { Router } from "express";
import { MAX_QUESTION_LENGTH } from "@/records/api";
import { id, text } from "@/records/fields";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies } from "@/server/dependencies";
import { bodyReader } from "@/server/http/body";
import { askCoach } from "./conversation";
import { createLibrary, type Library } from "./knowledge/library";
import { readNotes } from "./knowledge/notes";
import { readLearned } from "./learning/learned";

const readRequest = bodyReader({
  id: id().required(),
  poolId: id().required(),
  text: text(MAX_QUESTION_LENGTH).trim().required("Type a question first"),
});

export const NOTES_FOLDER = path.join(__dirname, "notes");
export const LEARNED_FILE = path.join(__dirname, "learned.bin");

export function coachRoutes(deps: Dependencies): Router {
  // A faulty note stops the server at its start. Indexing can wait for the first question.
  const notes = readNotes(NOTES_FOLDER);
  let library: Library | undefined;

  return Router().post("/coach", async (request, response) => {
    const question = readRequest(request.body);
    library ??= createLibrary(notes, readLearned(LEARNED_FILE));
    response.json(await askCoach({ ...deps, library }, signedInUser(response), question));
  });
}
