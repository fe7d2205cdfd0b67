import { PAVING, WATER, garden, photoOf } from "@/__tests__/support/drawnPhotos";
import { choosePhoto, expect, heading, openTab, refusePermissions, tap, test } from "./support";

test("clear water is sent to a test, and the owner can correct or delete the check", async ({ page, openApp }) => {
  await openApp();
  await tap(page, "Photo");
  await choosePhoto(page, "Library", await photoOf(WATER.clear));
  await expect(heading(page, "Looks clear")).toBeVisible();
  await expect(page.getByRole("button", { name: "Test the water" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Do the checklist" })).toBeVisible();

  await tap(page, "Not right?");
  await page.getByRole("radio", { name: "Dark green" }).click();
  await expect(heading(page, "Looks dark green")).toBeVisible();
  await expect(page.getByText("Test CYA first")).toBeVisible();

  await tap(page, "Delete this photo");
  await tap(page, /^Delete$/);
  await expect(page.getByText("Fill the frame with water")).toBeVisible();
});

test("a refused camera leads to the library, where a bad file and a patio are turned down", async ({
  page,
  openApp,
}) => {
  await refusePermissions(page, { refuseCamera: true });
  await openApp();
  await tap(page, "Photo");
  await tap(page, "Take a photo");
  await choosePhoto(page, "Choose from your photo library", Buffer.from("not a photo"));
  await expect(page.getByText("That photo couldn’t be used")).toBeVisible();

  await choosePhoto(page, "Library", await photoOf(garden(PAVING)));
  await expect(heading(page, "No pool water found")).toBeVisible();
});

test("a photo taken offline waits through a restart, and is checked by itself", async ({
  page,
  context,
  api,
  openApp,
}) => {
  await openApp();
  await tap(page, "Photo");
  await context.setOffline(true);
  await choosePhoto(page, "Take a photo", await photoOf(WATER.cloudy));
  await expect(page.getByText("will check when online")).toBeVisible();

  // A browser needs its network to reload, so the server goes away instead.
  await api.post("/dev/faults", { offline: true });
  await context.setOffline(false);
  await page.goto("/");
  await tap(page, "Photo");
  await expect(page.getByText("will check when online")).toBeVisible();

  await api.post("/dev/faults", {});
  await expect(heading(page, "Looks cloudy")).toBeVisible({ timeout: 60_000 });
});

test("a note's photo shows on a second phone", async ({ page, openApp, openSecondPhone }) => {
  const owner = await openApp();
  await openTab(page, "History");
  await tap(page, /^Add$/);
  await page.getByRole("textbox", { name: "Note" }).fill("Stain by the steps");
  await choosePhoto(page, "Library", await photoOf(WATER.clear));
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await tap(page, "Save");
  await expect
    .poll(async () => (await owner.get(`/photos/${(await owner.pull()).records.logEntries[0]?.photoId}`)).status)
    .toBe(200);

  const second = await openSecondPhone(owner);
  await openTab(second, "History");
  await tap(second, "Stain by the steps");
  await expect(second.getByRole("img", { name: "Your photo" })).toHaveJSProperty("naturalWidth", 480);
});
