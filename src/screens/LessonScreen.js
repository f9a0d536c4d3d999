import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { LessonActions } from "@/components/lessons/LessonActions";
import { LessonIntroduction } from "@/components/lessons/LessonIntroduction";
import { LessonScores } from "@/components/lessons/LessonScores";
import { LessonsUnavailable } from "@/components/lessons/LessonsUnavailable";
import { StepControls } from "@/components/lessons/StepControls";
import { StepPager } from "@/components/lessons/StepPager";
import { useLessons } from "@/components/lessons/useLessons";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

const SKELETON_HEIGHTS = [64, 440, 47];

export function LessonScreen() {
  const { id } = useLocalSearchParams();
  const query = useLessons({ shouldDownloadImages: true });
  const lessonIndex = query.lessons?.findIndex((lesson) => lesson.id === id) ?? -1;

  if (lessonIndex >= 0) {
    const [lesson, nextLesson] = query.lessons.slice(lessonIndex);
    return <Lesson key={`${id} ${lesson.steps.length}`} lesson={lesson} nextLesson={nextLesson} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      {query.lessons ? (
        <EmptyState
          title="We can’t find that lesson"
          message="It may have been removed. The others are in the Learn tab."
          action={{ label: "See all lessons", onPress: () => router.dismissTo("/learn") }}
        />
      ) : (
        <LessonsUnavailable query={query} blockHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}

function Lesson({ lesson, nextLesson }) {
  const [stepIndex, setStepIndex] = useState(0);
  const stepProps = { steps: lesson.steps, stepIndex, onStepIndexChange: setStepIndex };
  return (
    <Screen
      header={<ScreenHeader title={lesson.title} />}
      footer={<StepControls {...stepProps} nextLesson={nextLesson} />}
    >
      <LessonIntroduction lesson={lesson} />
      <StepPager {...stepProps} />
      <LessonActions lesson={lesson} isLastStep={stepIndex === lesson.steps.length - 1} />
      {lesson.techniqueId && <LessonScores techniqueId={lesson.techniqueId} />}
    </Screen>
  );
}
