import { useDispatch, useSelector } from "react-redux";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailRow";
import { MenuList } from "@/components/MenuList";
import { Text } from "@/components/Text";
import { selectSummaries } from "@/store/savedScoresSlice";
import { discardRejectedWrites, retryRejectedWrites } from "@/store/syncSlice";
import { colors } from "@/theme";

const TYPE_LABELS = {
  favourite: "Favourite",
  lessonProgress: "Lesson progress",
  metronomePreset: "Metronome preset",
  practiceSession: "Practice session",
};

export function RejectedWritesSheet({ writes, isVisible, onClose }) {
  const dispatch = useDispatch();
  const scoreSummaries = useSelector(selectSummaries);

  function closeWith(createThunk) {
    onClose();
    dispatch(createThunk());
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="alert-circle"
      tone="danger"
      title="Not backed up"
      footer={
        <>
          <Button label="Try again" onPress={() => closeWith(retryRejectedWrites)} />
          <Button
            label="Discard these changes"
            variant="secondary"
            onPress={() => closeWith(discardRejectedWrites)}
          />
        </>
      }
    >
      <Text color={colors.textSecondary}>
        Your account didn’t accept these changes, so they are only on this phone.
      </Text>
      <MenuList>
        {writes.map(({ writeId, type, id, data }) => (
          <DetailRow
            key={writeId}
            title={TYPE_LABELS[type]}
            description={
              data
                ? (data.name ?? data.scoreTitle ?? scoreSummaries[id]?.title ?? id)
                : "Removed on this phone"
            }
          />
        ))}
      </MenuList>
    </BottomSheet>
  );
}
