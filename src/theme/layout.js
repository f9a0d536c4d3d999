export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  control: 14,
  field: 16,
  button: 18,
  card: 20,
  banner: 24,
  sheet: 28,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;
const MAX_CONTENT_WIDTH = 640;

/** Centres content and limits its width on tablets. */
export const contentColumn = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" };
