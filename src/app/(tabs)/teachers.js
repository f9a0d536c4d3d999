export { TeachersTabScreen as default } from "@/screens/TeachersTabScreen";
