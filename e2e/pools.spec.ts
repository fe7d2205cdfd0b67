import {
  TUB,
  choose,
  completeSetup,
  expect,
  expectAccessible,
  expectOnServer,
  openTab,
  poolCard,
  tap,
  tapOnCard,
  test,
  typeInto,
} from "./support";

test("with Plus, a second pool is added and becomes the current one", async ({ page, openApp }) => {
  await openApp({ pools: [{ tests: [{ fc: 4.6, ph: 7.5, cya: 40 }] }] });
  await openTab(page, "Pools");
  await tap(page, "Add pool");
  await completeSetup(page, { name: TUB.name, type: "Hot tub", volume: "1514", unit: "Liters", sanitizer: "Bromine" });

  await openTab(page, "Pools");
  await expect(poolCard(page, TUB.name)).toContainText(/Current.*400 gal · bromine.*No test yet/);
  await expect(poolCard(page, "Backyard")).toContainText(/Good.*Chlorine 4.6 · pH 7.5/);
  await expectAccessible(page);
});

test("an edit is saved a part at a time, and is not dropped without a question", async ({ page, context, openApp }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 30.26715, longitude: -97.74306 });
  const owner = await openApp();
  await tapOnCard(page, "Backyard", "Edit");

  await tap(page, "Volume");
  await choose(page, "Unit", "Liters");
  await expect(page.getByRole("textbox", { name: "Volume" })).toHaveValue("56781");
  await tap(page, "Close");
  await tap(page, "Discard");

  await tap(page, "Targets");
  await typeInto(page, "Free chlorine", "6,5");
  await tap(page, "Close");
  await tap(page, "Keep editing");
  await tap(page, "Save");

  await tap(page, "Products");
  await choose(page, "Strength", "12.5%");
  await tap(page, "Save");

  await tap(page, "Place");
  await tap(page, "Use my location");
  await expect(page.getByText("Location set")).toBeVisible();
  await tap(page, "Save");

  await expect(page.getByRole("button", { name: "Targets" })).toContainText("Chlorine 6.5 ppm");
  await expectOnServer(owner, {
    pools: [{ volumeL: 56_780, targets: { fc: 6.5 }, lat: 30.27, lon: -97.74 }],
    products: [{ strengthPct: 12.5 }],
  });
});

test("on the free tier, a pool is unarchived only when no other is in use", async ({ page, openApp }) => {
  await openApp({ tier: "free", pools: [{}, { ...TUB, archived: true }] });
  await openTab(page, "Pools");
  await tap(page, TUB.name);
  await tap(page, "Unarchive");
  await expect(page.getByRole("heading", { name: "Halfjug Plus" })).toBeVisible();
  await tap(page, "Close");
  await tap(page, /^Back$/);

  await tapOnCard(page, "Backyard", "Edit");
  await tap(page, "Archive");
  await expect(page.getByText("Nothing to look after")).toBeVisible();
  await tap(page, TUB.name);
  await tap(page, "Unarchive");
  await expect(poolCard(page, TUB.name)).toContainText("Current");
});

test("deleting a pool asks first, and deleting the last one leads to Setup", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [{ tests: [{ fc: 3 }] }] });
  await tapOnCard(page, "Backyard", "Edit");
  await tap(page, /^Delete$/);
  await tap(page, "Cancel");
  await tap(page, /^Delete$/);
  await tap(page, "Delete for good");

  await expect(page.getByRole("heading", { name: "Hi, I’m Bob!" })).toBeVisible();
  await expectOnServer(owner, { pools: [{ deleted: true }], tests: [{ deleted: true }] });
});
