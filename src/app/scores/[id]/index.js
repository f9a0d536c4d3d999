export { ScoreDetailScreen as default } from "@/screens/ScoreDetailScreen";
