import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createRoot } from "@/createRoot";
import { createPreviewServices } from "./createPreviewServices";

// End-to-end tests set the global, because each run's server has its own port.
const apiBaseUrl =
  globalThis.YANZHU_API_URL ?? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

createPreviewServices({ apiBaseUrl }).then((services) =>
  registerRootComponent(createRoot(services)),
);
