export { SimulatorScreen as default } from "@/screens/SimulatorScreen";
