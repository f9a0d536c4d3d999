import { useDispatch, useSelector } from "react-redux";
import { useServices } from "@/hooks/useServices";
import { removeRecord, saveRecord, selectRecordsById } from "@/store/recordsSlice";

const RECORD_TYPE = "lessonProgress";

export function useLessonProgress() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const progressById = useSelector((state) => selectRecordsById(state, RECORD_TYPE));
  const isLearned = (lesson) => Object.hasOwn(progressById, lesson.id);

  function toggleLearned(lesson) {
    const record = { type: RECORD_TYPE, id: lesson.id };
    const data = { learnedAt: clock.getNow().toISOString() };
    return dispatch(isLearned(lesson) ? removeRecord(record) : saveRecord({ ...record, data }));
  }

  return { isLearned, toggleLearned };
}
