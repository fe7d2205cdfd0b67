import { createLibrary } from "@/server/coach/knowledge/library";
import { readNotes } from "@/server/coach/knowledge/notes";
import { readLearned } from "@/server/coach/learning/learned";
import { readQuestion } from "@/server/coach/question";
import { LEARNED_FILE, NOTES_FOLDER } from "@/server/coach/routes";
import { understand } from "@/server/coach/understand";
import { aPool } from "./wireRecords";

export const learned = readLearned(LEARNED_FILE);
export const library = createLibrary(readNotes(NOTES_FOLDER), learned);

export const read = (text: string) => readQuestion(library.spell(text), "us", library.numberReader);

export const notesFor = (text: string, among = library) => understand(read(text), among, aPool()).notes;
