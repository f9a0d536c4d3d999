import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createRoot } from "@/createRoot";
import { createNativeServices } from "@/services/createNativeServices";

registerRootComponent(createRoot(createNativeServices()));
