export { TeachingProfileScreen as default } from "@/screens/TeachingProfileScreen";
