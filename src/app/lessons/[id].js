export { LessonScreen as default } from "@/screens/LessonScreen";
