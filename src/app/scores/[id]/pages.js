export { ScorePagesScreen as default } from "@/screens/ScorePagesScreen";
