export const ERA_LABELS = { classic: "Classic", modern: "Modern" };

/** Returns the fields that a list needs, without the notes and page sizes of a full score. */
export function getScoreSummary(score) {
  const { description, source, licence, pages, playback, ...summary } = score;
  return summary;
}
