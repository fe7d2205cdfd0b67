import { File, Paths } from "expo-file-system";
import type { PhotoFiles } from "../ports";

// Found by id each time, because iOS moves the app's folder on an update.
const fileOf = (id: string) => new File(Paths.document, "photos", `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async save(id, source) {
    const bytes = typeof source === "string" ? await new File(source).bytes() : source;
    const file = fileOf(id);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async uri(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async appendToForm(id, form, field) {
    const { uri, name } = fileOf(id);
    // React Native's FormData takes a file by its address, which the DOM's types do not know.
    form.append(field, { uri, name, type: "image/jpeg" } as unknown as Blob);
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
