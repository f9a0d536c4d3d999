export { DownloadsScreen as default } from "@/screens/DownloadsScreen";
