export { NewBookingScreen as default } from "@/screens/NewBookingScreen";
