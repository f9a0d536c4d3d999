import { useSelector } from "react-redux";
import { selectUser } from "@/store/sessionSlice";
import { TeachersScreen } from "./TeachersScreen";
import { TeachingScreen } from "./TeachingScreen";

export function TeachersTabScreen() {
  const user = useSelector(selectUser);
  return user?.role === "teacher" ? (
    <TeachingScreen key={user.id} user={user} />
  ) : (
    <TeachersScreen />
  );
}
