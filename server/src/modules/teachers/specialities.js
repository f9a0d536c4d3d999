/** A fixed list, so that the filter has one chip per subject. */
export const SPECIALITIES = [
  "Beginners",
  "Children",
  "Adults",
  "Graded exams",
  "Traditional pieces",
  "Modern pieces",
  "Pop and film music",
  "Tremolo",
  "Left-hand technique",
  "Reading jianpu",
  "Improvisation",
  "Performance",
];
