import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openURL } from "expo-linking";
import { Platform, Pressable } from "react-native";
import { createBookingServices } from "./bookingServices";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => {}) }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const { DatePicker, PaymentWebView, imagePicker } = createBookingServices();

test.each([
  ["https://bank.example/verify", true],
  ["about:srcdoc", true],
  ["examplebank://approve", false],
])("the web view loads %s itself: %p", (url, isLoaded) => {
  openURL.mockClear();
  render(<PaymentWebView url="https://pay.example" label="Payment page" />);

  const { onShouldStartLoadWithRequest } = screen.getByLabelText("Payment page").props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(isLoaded);
  expect(openURL.mock.calls).toEqual(isLoaded ? [] : [[url]]);
});

test("the platform's picker reports the chosen time", () => {
  const chosenTime = new Date("2027-01-13T10:30:00Z");
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, chosenTime),
  );
  render(
    <DatePicker
      label="Start time"
      mode="time"
      value={new Date(0)}
      onChange={onChange}
      renderButton={(openDialog) => <Pressable aria-label="Start time" onPress={openDialog} />}
    />,
  );

  const eventName = Platform.select({ ios: "valueChange", android: "press" });
  fireEvent(screen.getByLabelText("Start time"), eventName, {}, chosenTime);

  expect(onChange).toHaveBeenCalledWith(chosenTime);
});

test.each([
  [4000, 3000, [[{ width: 1024 }]]],
  [3000, 4000, [[{ height: 1024 }]]],
  [600, 600, []],
])("a %ix%i photo is encoded as a JPEG of at most 1024 px", async (width, height, resizeCalls) => {
  const saveAsync = jest.fn(async () => ({ base64: "AAAA" }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic", width, height }] });

  expect(await imagePicker.pickPhoto()).toBe("AAAA");
  expect(context.resize.mock.calls).toEqual(resizeCalls);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg", base64: true }));
});

test("cancelling the photo picker gives null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickPhoto()).toBeNull();
});
