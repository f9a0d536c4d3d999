/** The categories in display order. `tone` is a colour role of the theme. */
export const LESSON_CATEGORIES = [
  { id: "right-hand", title: "Right hand", tone: "primary" },
  { id: "left-hand", title: "Left hand", tone: "info" },
  { id: "glissando", title: "Glissando", tone: "accent" },
  { id: "tremolo", title: "Tremolo", tone: "danger" },
];

export function formatChineseName({ titleChinese, titlePinyin }) {
  return `${titleChinese} ${titlePinyin}`;
}

/** Returns the screen-reader label of a link to `lesson`. */
export function formatLessonLabel(lesson, isLearned) {
  return `${lesson.title}, ${formatChineseName(lesson)}${isLearned ? ", learned" : ""}`;
}
