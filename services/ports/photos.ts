export type PhotoSource = "camera" | "library";

/** `uri` names a temporary, shrunk JPEG that carries no location. */
export type PickedPhoto = { outcome: "picked"; uri: string } | { outcome: "refused" | "cancelled" };

/** JPEGs kept on this phone, by photo id. */
export interface PhotoFiles {
  /** Keeps a picked photo (its uri) or a downloaded one (its bytes). */
  save(id: string, source: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when this phone does not have the photo. */
  uri(id: string): Promise<string | null>;
  /** Adds the photo to a multipart body. */
  appendToForm(id: string, form: FormData, field: string): Promise<void>;
  /** A photo that is already gone is no error. */
  remove(id: string): Promise<void>;
}
