import type { PhotoFiles } from "@/services/ports";

const openCache = () => caches.open("photos");
const addressOf = (id: string) => `/photos/${id}.jpg`;

const find = async (id: string) => (await (await openCache()).match(addressOf(id)))?.blob();

/** Photos in the browser's Cache Storage, where they outlive a reload. */
export const browserPhotoFiles: PhotoFiles = {
  async save(id, source) {
    const jpeg = typeof source === "string" ? await (await fetch(source)).blob() : source;
    await (await openCache()).put(addressOf(id), new Response(jpeg, { headers: { "Content-Type": "image/jpeg" } }));
  },
  async uri(id) {
    const photo = await find(id);
    return photo ? URL.createObjectURL(photo) : null;
  },
  async appendToForm(id, form, field) {
    const photo = await find(id);
    if (!photo) throw new Error("This browser does not have the photo");
    form.append(field, photo, `${id}.jpg`);
  },
  remove: async (id) => void (await (await openCache()).delete(addressOf(id))),
};
