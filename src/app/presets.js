export { PresetsScreen as default } from "@/screens/PresetsScreen";
