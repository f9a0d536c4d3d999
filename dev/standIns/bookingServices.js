export function createBookingStandIns() {
  return {};
}
