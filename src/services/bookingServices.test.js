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

test("a link to a new window opens outside the payment page", () => {
  render(<PaymentWebView url="https://pay.example" label="Payment page" />);

  const nativeEvent = { targetUrl: "https://pay.example/terms" };
  fireEvent(screen.getByLabelText("Payment page"), "openWindow", { nativeEvent });

  expect(openURL).toHaveBeenLastCalledWith("https://pay.example/terms");
});

test.each([
  ["error", "https://pay.example"],
  ["httpError", "https://api.example/return"],
])("the web view's %s event reports the requested address", (eventName, eventUrl) => {
  const onError = jest.fn();
  render(<PaymentWebView url="https://pay.example" label="Payment page" onError={onError} />);
  const webView = screen.getByLabelText("Payment page");

  fireEvent(webView, "loadStart", { nativeEvent: { url: "https://api.example/return" } });
  fireEvent(webView, eventName, { nativeEvent: { url: eventUrl } });

  expect(onError).toHaveBeenCalledWith("https://api.example/return");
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
  const release = jest.fn();
  const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync, release }), release };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic", width, height }] });

  expect(await imagePicker.pickPhoto()).toBe("AAAA");
  expect(context.resize.mock.calls).toEqual(resizeCalls);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg", base64: true }));
  expect(release).toHaveBeenCalledTimes(2);
});

test("cancelling the photo picker gives null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickPhoto()).toBeNull();
});
