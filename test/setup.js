import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
