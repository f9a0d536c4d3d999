import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { createRoot } from "@/createRoot";
import { createPreviewServices } from "./createPreviewServices";

// End-to-end tests set the global, because each run's server has its own port.
const apiBaseUrl =
  globalThis.YANZHU_API_URL ?? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

// Sign-in runs in a popup, which is redirected here, hands its URL to the opener, and is closed.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) {
  createPreviewServices({ apiBaseUrl }).then((services) =>
    registerRootComponent(createRoot(services)),
  );
}
