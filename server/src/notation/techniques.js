const CHINESE_NAMES = {
  tuo: "托",
  pi: "劈",
  mo: "抹",
  tiao: "挑",
  gou: "勾",
  ti: "剔",
  da: "打",
  zhai: "摘",
  "xiao-cuo": "小撮",
  "da-cuo": "大撮",
  "pa-yin": "琶音",
  "chan-yin": "颤音",
  "an-yin": "按音",
  "shang-hua-yin": "上滑音",
  "xia-hua-yin": "下滑音",
  "hui-hua-yin": "回滑音",
  "dian-yin": "点音",
  "fan-yin": "泛音",
  "hua-zhi": "花指",
  "gua-zou": "刮奏",
  "yao-zhi": "摇指",
};

export const TECHNIQUE_IDS = Object.keys(CHINESE_NAMES);
export const CHORD_TECHNIQUE_IDS = ["xiao-cuo", "da-cuo", "pa-yin"];
export const SLIDE_TECHNIQUE_IDS = ["shang-hua-yin", "xia-hua-yin", "hui-hua-yin"];
/** Each of these changes the pitch that a note sounds, so a note takes at most one. */
export const PITCH_TECHNIQUE_IDS = [...SLIDE_TECHNIQUE_IDS, "gua-zou", "fan-yin"];

/** Returns the id that `text` spells, as an id or a Chinese name, or undefined. */
export function findTechniqueId(text) {
  const name = text.normalize("NFKC").trim().toLowerCase();
  return TECHNIQUE_IDS.find((id) => id === name || CHINESE_NAMES[id] === name);
}
