export { MyLessonsScreen as default } from "@/screens/MyLessonsScreen";
