import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";
import { useGetTeacherQuery } from "@/api/teachersApi";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { Checkout } from "@/components/checkout/Checkout";
import { CheckoutPlaceholder } from "@/components/checkout/CheckoutPlaceholder";
import { TeacherUnavailableState } from "@/components/teachers/TeacherUnavailableState";
import { getCancellationDeadline } from "@/helpers/lessonTimes";
import { selectUser } from "@/store/sessionSlice";

function createOffer(teacher, { slotId, startAt }) {
  return {
    slotId,
    startAt,
    cancellationDeadlineAt: getCancellationDeadline(startAt),
    teacherId: teacher.id,
    teacherName: teacher.displayName,
    teacherSchool: teacher.school,
    teacherPhotoUrl: teacher.photoUrl,
    priceMinor: teacher.priceMinor,
    currency: teacher.currency,
    currencyDigits: teacher.currencyDigits,
  };
}

export function NewBookingScreen() {
  const { teacherId, slotId, startAt } = useLocalSearchParams();
  const user = useSelector(selectUser);
  const { currentData: teacher, error, isError, refetch } = useGetTeacherQuery(teacherId);

  if (!user)
    return <SignedOutScreen title="Confirm booking" message="Sign in to book this time." />;
  if (!teacher) {
    return (
      <CheckoutPlaceholder
        errorState={isError && <TeacherUnavailableState error={error} onRetry={refetch} />}
      />
    );
  }
  const offer = createOffer(teacher, { slotId, startAt });
  return <Checkout key={`${user.id} ${slotId}`} user={user} offer={offer} />;
}
