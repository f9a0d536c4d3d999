import { Tabs } from "expo-router/js-tabs";
import { useSelector } from "react-redux";
import { selectUser } from "@/store/sessionSlice";
import { useResumeCheckout } from "../checkout/useInterruptedCheckout";
import { TabBar } from "./TabBar";
import { HasTabBarContext } from "./useBottomInset";

const SCREEN_OPTIONS = { headerShown: false };

export function TabsLayout() {
  useResumeCheckout();
  const isTeacher = useSelector(selectUser)?.role === "teacher";
  const tabs = [
    { name: "index", label: "Scores", icon: "musical-notes" },
    { name: "learn", label: "Learn", icon: "hand-left" },
    { name: "play", label: "Play" },
    isTeacher
      ? { name: "teachers", label: "Teacher", icon: "calendar" }
      : { name: "teachers", label: "Teachers", icon: "people" },
    { name: "me", label: "Me", icon: "person" },
  ];
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar tabs={tabs} {...props} />} />
    </HasTabBarContext>
  );
}
