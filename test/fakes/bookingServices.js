import { View } from "react-native";

/** Find it by its label, then call `fireEvent(element, "change" | "pageLoad" | "error", value)`. */
function FakeNativeView({ label, ...props }) {
  return <View aria-label={label} {...props} />;
}

export function createFakeBookingServices() {
  return {
    DatePicker: FakeNativeView,
    PaymentWebView: FakeNativeView,
    imagePicker: { pickPhoto: jest.fn(async () => null) },
  };
}
