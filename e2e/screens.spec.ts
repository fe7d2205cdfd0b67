import { button, currentStep, expect, expectAccessible, tap, test } from "./support";
import { TOURS, inFront, makeMoves } from "./support/places";

const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch", "slider", "textbox"] as const;

const controlsIn = (place, filter = {}) =>
  CONTROL_ROLES.map((role) => place.getByRole(role, filter)).reduce((all, some) => all.or(some));

// These two run in the page.
const tooSmall = (controls: HTMLElement[]) =>
  controls.filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48).map((el) => el.outerHTML);

function spillingSideways(place: HTMLElement) {
  const scrollsSideways = (element) =>
    !!element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...place.querySelectorAll<HTMLElement>("[dir=auto], [tabindex], input")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const box = element.parentElement!.getBoundingClientRect();
      const textLeavesItsBox = element.dir === "auto" && (left < box.left - 1 || right > box.right + 1);
      return textLeavesItsBox || ((left < 0 || right > innerWidth) && !scrollsSideways(element));
    })
    .map((element) => element.textContent || element.outerHTML);
}

test.use({ viewport: { width: 320, height: 568 }, colorScheme: "dark" });

for (const [tour, { seed, places }] of Object.entries(TOURS)) {
  test(`${tour}: accessible and whole on a small, dark phone`, async ({ page, openApp }) => {
    await (seed ? openApp(seed) : page.goto("/"));
    for (const [name, moves] of Object.entries(places)) {
      await test.step(name, async () => {
        await makeMoves(page, moves);
        await expectAccessible(page);
        const place = inFront(page);
        const faults = {
          unnamed: await controlsIn(place, { name: /^$/ }).count(),
          tooSmall: await controlsIn(place).evaluateAll(tooSmall),
          spilling: await place.evaluate(spillingSideways),
        };
        expect.soft(faults, name).toEqual({ unnamed: 0, tooSmall: [], spilling: [] });
      });
    }
  });
}

test("the next step comes into view from its top, however far the last one was scrolled", async ({ page, openApp }) => {
  await openApp({ pools: [{ tests: [{ fc: 1, ph: 8, ta: 80, cya: 40 }] }] });
  await tap(page, "Your plan");
  await button(page, "Skip this step").evaluate((skip) => skip.scrollIntoView());
  await tap(page, "Skip this step");
  await expect(currentStep(page).getByText("Step 2")).toBeInViewport();
});
