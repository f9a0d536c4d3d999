export { ScoresScreen as default } from "@/screens/ScoresScreen";
