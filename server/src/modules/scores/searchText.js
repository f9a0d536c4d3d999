import { Converter } from "opencc-js";
import { normaliseSearchText } from "./searchTerms.js";

const convertToSimplified = Converter({ from: "tw", to: "cn" });
// Only this converter loads the large phrase dictionary. The regional forms derive from its output.
const convertToTraditional = Converter({ from: "cn", to: "t" });
const REGIONAL_CONVERTERS = ["tw", "hk"].map((to) => Converter({ from: "t", to }));

function getChineseSpellings(text) {
  if (!/\p{Script=Han}/u.test(text)) return [text];
  const simplifiedText = convertToSimplified(text);
  const traditionalText = convertToTraditional(simplifiedText);
  const regionalTexts = REGIONAL_CONVERTERS.map((convert) => convert(traditionalText));
  return [text, simplifiedText, traditionalText, ...regionalTexts];
}

/** Returns the syllables spaced and joined, with ü both as u and as the v of pinyin keyboards. */
function getPinyinSpellings(pinyin) {
  const keyboardSpelling = pinyin.normalize("NFD").replace(/u\u0308/gi, "v");
  return [pinyin, keyboardSpelling]
    .map(normaliseSearchText)
    .flatMap((spelling) => [spelling, spelling.replaceAll(" ", "")]);
}

function joinSpellings(name, chineseName, pinyin) {
  const spellings = [
    ...getChineseSpellings(name),
    ...getChineseSpellings(chineseName ?? ""),
    ...getPinyinSpellings(pinyin ?? ""),
  ];
  return [...new Set(spellings.map(normaliseSearchText))].filter(Boolean).join(" ");
}

/** Returns the two lines of a score's searchText: each spelling of its title and of its composer. */
export function buildSearchText(metadata) {
  return {
    titleSearchText: joinSpellings(metadata.title, metadata.titleChinese, metadata.titlePinyin),
    composerSearchText: joinSpellings(
      metadata.composer,
      metadata.composerChinese,
      metadata.composerPinyin,
    ),
  };
}
