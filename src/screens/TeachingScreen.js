import { useState } from "react";
import { Screen } from "@/components/Screen";
import { SlotCalendar } from "@/components/teaching/SlotCalendar";
import { TeachingBookings } from "@/components/teaching/TeachingBookings";
import { TeachingHeader } from "@/components/teaching/TeachingHeader";

/** The teacher's own tab. `view` is "calendar" or a period of bookings. */
export function TeachingScreen({ user }) {
  const [view, setView] = useState("calendar");
  const header = <TeachingHeader user={user} view={view} onViewChange={setView} />;

  if (view === "calendar") {
    return (
      <Screen>
        {header}
        <SlotCalendar userId={user.id} />
      </Screen>
    );
  }
  return (
    <TeachingBookings
      userId={user.id}
      period={view}
      header={header}
      onOpenCalendar={() => setView("calendar")}
    />
  );
}
