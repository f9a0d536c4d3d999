import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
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
import { spacing } from "@/theme";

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
  const scrollRef = useRef(null);
  const scrollYRef = useRef(0);
  const pagerYRef = useRef(0);
  const { steps } = lesson;

  // The footer's buttons stay visible after the steps have scrolled off the screen.
  function revealStep(index) {
    setStepIndex(index);
    if (scrollYRef.current > pagerYRef.current) {
      scrollRef.current.scrollTo({ y: pagerYRef.current, animated: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={lesson.title} />}
      footer={
        <StepControls
          steps={steps}
          stepIndex={stepIndex}
          onStepIndexChange={revealStep}
          nextLesson={nextLesson}
        />
      }
      isScrollable={false}
    >
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrollYRef.current = nativeEvent.contentOffset.y)}
      >
        <LessonIntroduction lesson={lesson} />
        <View onLayout={({ nativeEvent }) => (pagerYRef.current = nativeEvent.layout.y)}>
          <StepPager steps={steps} stepIndex={stepIndex} onStepIndexChange={setStepIndex} />
        </View>
        <LessonActions lesson={lesson} isLastStep={stepIndex === steps.length - 1} />
        {lesson.techniqueId && <LessonScores techniqueId={lesson.techniqueId} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
