import { DatePicker } from "./datePicker";
import { createImagePickerService } from "./imagePicker";
import { PaymentWebView } from "./webView";

export function createBookingServices() {
  return { DatePicker, PaymentWebView, imagePicker: createImagePickerService() };
}
