import {
  addProduct,
  answerUpToProducts,
  choose,
  completeSetup,
  expect,
  expectAccessible,
  expectOnServer,
  finishSetup,
  openTab,
  tap,
  test,
  typeInto,
} from "./support";

const BACK = /^Back$/;

test("a first pool in UK gallons is kept in liters, and makes the account metric", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [] });
  await completeSetup(page, {
    volume: "10,000",
    unit: "UK gal",
    sanitizer: "Salt",
    saltCell: "Pentair IC40",
    pumpHours: "8,5",
  });
  await openTab(page, "Pools");
  await expect(page.getByText("45,461 L · salt")).toBeVisible();
  await expectOnServer(owner, {
    pools: [{ volumeL: 45_461, equipment: { cellGramsPerHour: 26.46, pumpHours: 8.5 } }],
    products: [{ type: "salt", containerSize: 25, containerUnit: "kg" }],
  });
});

test("a volume is refused out of range, described back, or worked out from the shape", async ({ page, openApp }) => {
  await openApp({ pools: [] });
  await tap(page, "Next");
  await expect(page.getByRole("alert")).toHaveText(["Give it a name, like Backyard", "Choose the closest surface"]);
  await typeInto(page, "Name", "Round pool");
  await choose(page, "Surface", "Vinyl");
  await tap(page, "Next");

  await typeInto(page, "Volume", "10");
  await tap(page, "Next");
  await expect(page.getByRole("alert")).toHaveText("Volume must be 27–132,086 US gal");
  await typeInto(page, "Volume", "10,000");
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(page.getByText("round pool about 21 ft across")).toBeVisible();

  await tap(page, "Work it out from the shape");
  await choose(page, "Shape", "Round");
  await typeInto(page, "Diameter", "12");
  await typeInto(page, "Shallow end", "4");
  await expect(page.getByRole("textbox", { name: "Volume" })).toHaveValue("3384");
  await choose(page, "Unit", "Liters");
  await expect(page.getByRole("textbox", { name: "Volume" })).toHaveValue("12810");
  await expectAccessible(page);
});

test("products are asked for as their labels word them", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [] });
  await answerUpToProducts(page, { sanitizer: "Tablets" });
  await choose(page, "Strength", "99%");
  await expect(page.getByText("Plans count this as 90% available chlorine.")).toBeVisible();

  await addProduct(page, "Liquid chlorine");
  await choose(page, "Sold as", "Laundry bleach");
  await choose(page, "Jug size", "Other");
  await typeInto(page, "Jug size", "121");
  await page.getByRole("checkbox", { name: "Chlorine tablets" }).click();
  await addProduct(page, "Borax");
  await tap(page, "Finish with 2 products");
  await expect(page.getByRole("alert")).toHaveText("Size must be 0.02–66 gal");

  await choose(page, "Unit", "fl oz");
  await page.getByRole("checkbox", { name: "Borax" }).click();
  await finishSetup(page);
  await expectOnServer(owner, { products: [{ strengthPct: 6.17, containerSize: 0.94531, containerUnit: "gal" }] });
});

test("going back keeps the answers, and a refused location falls back on a postcode", async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp({ pools: [] });
  await answerUpToProducts(page, { postcode: "Leeds" });
  await tap(page, BACK);
  await tap(page, BACK);
  await choose(page, "Sanitizer", /^Bromine/);
  await tap(page, "Next");
  await expect(page.getByRole("textbox", { name: "postcode" })).toHaveValue("Leeds");

  await context.grantPermissions([]);
  await tap(page, "Use my location");
  await expect(page.getByText("Location isn’t available")).toBeVisible();
  await tap(page, "Country");
  await typeInto(page, "Search countries", "uk");
  await choose(page, "Countries", "United Kingdom");
  await tap(page, "Next");
  await finishSetup(page);
  await expectOnServer(owner, {
    pools: [{ sanitizer: "bromine", postcode: "Leeds", country: "GB", lat: null }],
    products: [{ type: "bromine_tab" }],
  });
});
