import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PhoneDateTimeField } from "@/components/shell/PhoneDateTimeField";

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));

const [shown, picked] = [new Date("2027-06-01T09:00"), new Date("2027-06-01T18:30")];

function showField() {
  const onChange = jest.fn();
  render(<PhoneDateTimeField label="Next due" mode="datetime" value={shown} onChange={onChange} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test("iOS's picker hands over the chosen time", () => {
  const onChange = showField();
  fireEvent(screen.getByLabelText("Next due"), "change", { nativeEvent: { timestamp: picked.getTime() } });
  expect(onChange.mock.calls).toEqual([[picked]]);
});

test("Android opens a dialog for the part that was tapped", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const open = jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  const onChange = showField();
  fireEvent.press(screen.getByRole("button", { name: "Next due, 9:00 AM" }));
  expect(open.mock.lastCall[0]).toMatchObject({ mode: "time", value: shown });
  expect(onChange.mock.calls).toEqual([[picked]]);
});
