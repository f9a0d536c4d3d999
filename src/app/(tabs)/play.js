export { PlayScreen as default } from "@/screens/PlayScreen";
