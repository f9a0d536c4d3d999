export const COLOURS = {
  primary: "#1F2A3C",
  secondary: "#5A6478",
  technique: "#C0392B",
  page: "#FFFFFF",
};
