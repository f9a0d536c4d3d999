export const fonts = {
  regular: "Nunito-SemiBold",
  bold: "Nunito-ExtraBold",
  black: "Nunito-Black",
};

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.black, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.black, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.black, fontSize: 17, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};
