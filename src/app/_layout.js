export { RootLayout as default } from "@/components/navigation/RootLayout";
export { RecoveryScreen as ErrorBoundary } from "@/screens/RecoveryScreen";

export const unstable_settings = { anchor: "(tabs)" };
