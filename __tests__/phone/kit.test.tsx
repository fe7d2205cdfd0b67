import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import {
  Bob,
  Button,
  FeedbackProvider,
  Hero,
  Measure,
  QueryView,
  Sheet,
  Text,
  useConfirm,
  useToast,
} from "@/components/kit";
import { lineUp } from "@/components/kit/measure/lineUp";
import { THEMES } from "@/constants/colors";
import { ThemeProvider } from "@/contexts/ThemeContext";

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.useFakeTimers();

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(["light", "dark"])("in %s mode, every text color can be read on every ground", (mode) => {
  const { colors } = THEMES[mode];
  const grounds = ["page", "card", "well", "wash", "goodWash", "attentionWash", "actWash"];
  const faint = ["ink", "soft", "muted", "link", "good", "attention", "act"].flatMap((text) =>
    grounds.filter((ground) => contrast(colors[text], colors[ground]) < 4.5).map((ground) => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

test("in dark mode, text on a hero is dark, and a sheet opened from it is not", () => {
  render(
    <ThemeProvider appearance="dark">
      <Hero>
        <Bob mood="act_now" size={168} halo />
        <Measure measure={{ vessel: "cup", count: 2.5 }} />
        <Text variant="amount">2½ cups</Text>
        <Sheet visible title="Why?" onClose={jest.fn()} />
      </Hero>
    </ThemeProvider>,
  );
  expect(screen.getByText("2½ cups")).toHaveStyle({ color: THEMES.light.colors.ink });
  expect(screen.getByText("Why?")).toHaveStyle({ color: THEMES.dark.colors.ink });
});

test("a line never breaks inside a time, an amount, a range or a phone number", () => {
  render(<Text>At 12:43 PM add 2.65 L · 90 fl oz for 7.2–7.8, part 1 of 3. 2 guests call 1-800-222-1222.</Text>);
  const shown = screen.toJSON().children.join("").replaceAll("\u00a0", "_").replaceAll("\u2060", "+");
  expect(shown).toBe("At 12:43_PM add 2.65_L_· 90_fl_oz for 7.2–+7.8, part 1_of_3. 2 guests call 1-+800-+222-+1222.");
});

test("an amount is drawn vessel by vessel, until there are too many to count", () => {
  const drawn = (vessel, count) => lineUp({ vessel, count }).map(({ share, times }) => `${times} × ${share}`);
  expect(drawn("jug", 0.5)).toEqual(["1 × 0.5"]);
  expect(drawn("cup", 2.25)).toEqual(["1 × 1", "1 × 1", "1 × 0.25"]);
  expect(drawn("tablet", 1.9999999)).toEqual(["1 × 1", "1 × 1"]);
  expect(drawn("bag", 23.5)).toEqual(["23 × 1", "1 × 0.5"]);
});

test("a busy button ignores presses", () => {
  const save = jest.fn();
  render(<Button label="Save" busy onPress={save} />);
  press("Save");
  expect(save).not.toHaveBeenCalled();
});

test("a query that failed offers another try, unless it still has data", () => {
  const refetch = jest.fn();
  const view = (data) => (
    <QueryView query={{ data, isError: true, refetch }}>{(name) => <Text>{name}</Text>}</QueryView>
  );
  render(view(undefined));
  press("Try again");
  expect(refetch).toHaveBeenCalledTimes(1);

  screen.rerender(view("Backyard"));
  expect(screen.getByText("Backyard")).toBeOnTheScreen();
});

describe("feedback", () => {
  const inProvider = (hook) => renderHook(hook, { wrapper: FeedbackProvider }).result.current;

  test("a question that another replaces counts as declined", async () => {
    const confirm = inProvider(useConfirm);
    let answers;
    act(() => {
      answers = ["Delete", "Discard"].map((verb) => confirm({ title: `${verb}?`, confirmLabel: verb }));
    });
    press("Discard");
    expect(await Promise.all(answers)).toEqual([false, true]);
  });

  test("a toast with an action stays longer than a plain one, and then goes", () => {
    const toast = inProvider(useToast);
    act(() => toast({ message: "Logged", action: { label: "Undo", onPress: jest.fn() } }));
    act(() => jest.advanceTimersByTime(6000));
    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();

    act(() => toast({ message: "Saved" }));
    act(() => jest.advanceTimersByTime(6000));
    expect(screen.queryByText(/Logged|Saved/)).toBeNull();
  });
});
