import { useSelector } from "react-redux";
import { EmptyState } from "@/components/EmptyState";
import { CachingStatus } from "@/components/lessons/CachingStatus";
import { LessonCategory } from "@/components/lessons/LessonCategory";
import { LESSON_CATEGORIES } from "@/components/lessons/lessonNames";
import { LessonsUnavailable } from "@/components/lessons/LessonsUnavailable";
import { NextLessonCard } from "@/components/lessons/NextLessonCard";
import { useLessonProgress } from "@/components/lessons/useLessonProgress";
import { useLessons } from "@/components/lessons/useLessons";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { formatCount } from "@/helpers/format";
import { selectIsOnline } from "@/store/connectivitySlice";

const SKELETON_HEIGHTS = [160, 32, 70, 70, 70, 70];

export function LearnScreen() {
  const query = useLessons({ shouldDownloadImages: true });
  const { isLearned } = useLessonProgress();
  const isOnline = useSelector(selectIsOnline);
  const { lessons } = query;

  if (!lessons?.length) {
    return (
      <Screen header={<TabHeader title="Learn" />}>
        {lessons ? (
          <EmptyState
            title="No lessons yet"
            message="Lessons will appear here as soon as they are published."
            action={{ label: "Check again", icon: "refresh", onPress: () => query.refetch() }}
          />
        ) : (
          <LessonsUnavailable query={query} blockHeights={SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }

  const subtitle = `${lessons.filter(isLearned).length} of ${formatCount(lessons.length, "lesson")} learned`;
  const sections = LESSON_CATEGORIES.map((category) => ({
    category,
    lessons: lessons.filter((lesson) => lesson.category === category.id),
  })).filter((section) => section.lessons.length > 0);

  return (
    <Screen header={<TabHeader title="Learn" subtitle={subtitle} />}>
      {!isOnline && (
        <Notice icon="cloud-offline" message="You’re offline. Showing saved lessons." />
      )}
      <NextLessonCard lessons={lessons} isLearned={isLearned} />
      {sections.map((section) => (
        <LessonCategory key={section.category.id} {...section} isLearned={isLearned} />
      ))}
      <CachingStatus caching={query.caching} />
    </Screen>
  );
}
