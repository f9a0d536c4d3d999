export { PendingBookingScreen as default } from "@/screens/PendingBookingScreen";
