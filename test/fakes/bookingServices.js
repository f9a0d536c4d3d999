export function createFakeBookingServices() {
  return {};
}
