import { GRANTED, REFUSED, answering, nativeModule } from "@/__tests__/support/nativeModules";
import { File, Paths } from "expo-file-system";
import PhoneFormData from "react-native/Libraries/Network/FormData";
import { photoFiles } from "@/services/device/photoFiles";
import { pickPhoto } from "@/services/device/pickPhoto";
import { shareFile } from "@/services/device/shareFile";

describe("picking a photo", () => {
  function offerPhoto(size, camera = GRANTED) {
    const picked = answering({ canceled: !size, assets: size && [{ uri: "file:///original.heic", ...size }] });
    nativeModule("ExponentImagePicker", {
      requestCameraPermissionsAsync: answering(camera),
      launchCameraAsync: picked,
      launchImageLibraryAsync: picked,
    });
    const saveAsync = answering({ uri: "file:///redrawn.jpg" });
    const canvas = { resize: jest.fn(), renderAsync: answering({ saveAsync }) };
    nativeModule("ExpoImageManipulator", { manipulate: () => canvas });
    return { resizes: canvas.resize.mock.calls, saveAsync };
  }

  test.each([
    [{ width: 4032, height: 3024 }, [[{ width: 1280 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 1280 }]]],
    [{ width: 640, height: 480 }, []],
  ])("%j is redrawn as a JPEG, and shrunk only if large", async (size, expectedResizes) => {
    const { resizes, saveAsync } = offerPhoto(size);
    expect(await pickPhoto("camera")).toEqual({ outcome: "picked", uri: "file:///redrawn.jpg" });
    expect(resizes).toEqual(expectedResizes);
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  test("a refused camera leaves the library open", async () => {
    offerPhoto({ width: 640, height: 480 }, REFUSED);
    expect(await pickPhoto("camera")).toEqual({ outcome: "refused" });
    expect(await pickPhoto("library")).toMatchObject({ outcome: "picked" });
  });

  test("backing out is no error", async () => {
    offerPhoto(null);
    expect(await pickPhoto("library")).toEqual({ outcome: "cancelled" });
  });
});

describe("photo files", () => {
  const jpeg = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

  test("a picked photo outlives the cache that it came from, until it is removed", async () => {
    const picked = new File(Paths.cache, "picked.jpg");
    picked.write(jpeg);
    await photoFiles.save("first", picked.uri);
    picked.delete();
    const kept = await photoFiles.uri("first");
    expect(kept).toContain(Paths.document.uri);
    expect(await new File(kept).bytes()).toEqual(jpeg);

    await photoFiles.remove("first");
    await photoFiles.remove("first");
    expect(await photoFiles.uri("first")).toBeNull();
  });

  test("a photo saved twice goes into a form as a file that React Native can upload", async () => {
    await photoFiles.save("second", jpeg);
    await photoFiles.save("second", jpeg);
    const form = new PhoneFormData();
    await photoFiles.appendToForm("second", form, "photo");

    const [{ uri, headers }] = form.getParts();
    expect(uri).toBe(await photoFiles.uri("second"));
    expect(headers["content-type"]).toBe("image/jpeg");
    expect(headers["content-disposition"]).toContain('name="photo"; filename="second.jpg"');
  });
});

test("the share sheet gets the newest text under the file's own name and type", async () => {
  const { shareAsync } = nativeModule("ExpoSharing", { shareAsync: answering() });
  await shareFile({ name: "halfjug.csv", mimeType: "text/csv", text: "an older and longer export" });
  await shareFile({ name: "halfjug.csv", mimeType: "text/csv", text: "Café,7.5" });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/halfjug\.csv$/);
  expect(await new File(uri).text()).toBe("Café,7.5");
  expect(options).toMatchObject({ mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
});
