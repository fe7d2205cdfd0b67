import {
  ACID_JUG,
  CHLORINE_JUG,
  askBob,
  askElsewhere,
  expect,
  expectAccessible,
  hoursAgo,
  openTab,
  questionField,
  shown,
  tap,
  test,
} from "./support";

const LOW_ON_CHLORINE = {
  products: [CHLORINE_JUG, ACID_JUG],
  tests: [
    { takenAt: hoursAgo(72), fc: 4, ph: 7.5, ta: 80, cya: 40 },
    { fc: 1, ph: 7.5 },
  ],
};

test("a follow-up gets the plan's dose, marked Calculated, with Why? and the way to the plan", async ({
  page,
  openApp,
}) => {
  await openApp({ tier: "free", pools: [LOW_ON_CHLORINE] });
  await openTab(page, "Coach");
  await tap(page, "Why did my chlorine drop?");
  await expect(shown(page, /from 4\.0 ppm \(3 days ago\) to 1\.0 ppm/)).toBeVisible();
  await askBob(page, "how much?");

  for (const words of ["Calculated", "½ jug", "Liquid chlorine, 10%", "3 of 5 left this month"]) {
    await expect(shown(page, words)).toBeInViewport();
  }
  await expect(questionField(page)).toHaveValue("");
  await expectAccessible(page);

  await tap(page, /^Why\?$/);
  await expect(page.getByRole("dialog").getByText("56,780 L")).toBeVisible();
  await tap(page, "Got it");
  await tap(page, "Open plan");
  await expect(page).toHaveURL(/Plan/);
});

test("a question sees a test that was entered a moment ago", async ({ page, api, openApp }) => {
  await openApp({ pools: [LOW_ON_CHLORINE] });
  await api.post("/dev/faults", { status: 503 });
  await tap(page, "Enter numbers");
  await page.getByRole("textbox", { name: /Free chlorine/ }).fill("0");
  await tap(page, /^Save/);
  await expect(page).toHaveURL(/Plan/);
  await tap(page, /^(Back|Close)$/);
  await openTab(page, "Coach");
  await questionField(page).fill("How much chlorine?");

  await api.post("/dev/faults", {});
  await tap(page, "Send");
  await expect(shown(page, "¾ jug")).toBeVisible();
});

test("offline, the thread and first aid can be read, and the draft is kept", async ({ page, context, openApp }) => {
  await askElsewhere(page, await openApp(), 1);
  await expect(shown(page, "Question 1")).toBeVisible();
  await context.setOffline(true);
  await questionField(page).fill("Is rain bad for the water?");
  await expect(shown(page, "Bob needs a connection")).toBeVisible();
  await expect(shown(page, "Question 1")).toBeVisible();
  await expect(page.getByRole("button", { name: "Send" })).toBeDisabled();

  await tap(page, "First aid");
  await expectAccessible(page);
  await tap(page, "Swallowed a chemical");
  await expect(shown(page, /Do not induce vomiting/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await page.goto("/");
  await openTab(page, "Coach");
  await expect(questionField(page)).toHaveValue("Is rain bad for the water?");
});

test("a question whose reply is lost is kept, and counts once when it is sent again", async ({ page, openApp }) => {
  await openApp({ tier: "free" });
  await openTab(page, "Coach");
  await page.route("**/coach", async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askBob(page, "What is pH?");
  await expect(page.getByRole("alert")).toHaveText(/Can’t reach Halfjug/);
  await expect(questionField(page)).toHaveValue("What is pH?");

  await tap(page, "Send");
  await expect(shown(page, /^Keep pH at 7\.2–7\.8/)).toBeVisible();
  await expect(shown(page, "4 of 5 left this month")).toBeVisible();
});

test("a long thread opens on its newest question, and pages back", async ({ page, openApp }) => {
  await askElsewhere(page, await openApp(), 12);
  await expect(shown(page, "Question 12")).toBeInViewport();
  await expect(shown(page, "Question 1")).toBeHidden();
  await tap(page, "Show earlier");
  await expect(shown(page, "Question 1")).toBeVisible();
});

test("the choices under an answer come into view, and one of them gets its dose", async ({ page, openApp }) => {
  await askElsewhere(page, await openApp({ pools: [LOW_ON_CHLORINE] }), 3);
  await askBob(page, "how much chlorine for 5 ppm");
  await expect(shown(page, "I meant raise it to 5.0 ppm")).toBeInViewport();
  await tap(page, "I meant raise it by 5.0 ppm");
  await expect(shown(page, "¾ jug")).toBeVisible();
});
