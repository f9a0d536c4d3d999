import { radii } from "@/theme";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { Skeleton, SkeletonBlock } from "../Skeleton";

/** Shows `errorState`, or a skeleton, until the checkout has its lesson. */
export function CheckoutPlaceholder({ errorState }) {
  return (
    <Screen header={<ScreenHeader title="Confirm booking" />}>
      {errorState || (
        <Skeleton label="Loading the booking">
          <SkeletonBlock height={230} radius={radii.banner} />
          <SkeletonBlock height={60} radius={radii.field} />
          <SkeletonBlock height={120} radius={radii.field} />
        </Skeleton>
      )}
    </Screen>
  );
}
