import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";

export function ScoresScreen() {
  return <Screen header={<TabHeader title="Scores" />} />;
}
