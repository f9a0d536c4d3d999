export { MeScreen as default } from "@/screens/MeScreen";
