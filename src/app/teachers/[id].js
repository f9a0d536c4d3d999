export { TeacherDetailScreen as default } from "@/screens/TeacherDetailScreen";
