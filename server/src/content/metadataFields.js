import {
  DIFFICULTY_SCHEMA,
  ERA_SCHEMA,
  KEY_SCHEMA,
  KIND_SCHEMA,
  RANK_SCHEMA,
  SCORE_ID_SCHEMA,
} from "../modules/scores/schemas.js";
import { TECHNIQUE_IDS, findTechniqueId } from "../notation/techniques.js";

// A value type has a description, and a parser that returns undefined for invalid text.

function createTextType(maxLength) {
  return {
    description: `printable text of at most ${maxLength} characters`,
    parseValue: (text) =>
      text.length <= maxLength && !/[\p{Cc}\p{Cs}\ufffd]/u.test(text) ? text : undefined,
  };
}

function createIntegerType({ minimum, maximum }) {
  return {
    description: `an integer from ${minimum} to ${maximum}`,
    parseValue(text) {
      const digits = text.normalize("NFKC");
      const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
      return value >= minimum && value <= maximum ? value : undefined;
    },
  };
}

function createChoiceType({ enum: choices }) {
  return {
    description: `one of ${choices.join(", ")}`,
    parseValue: (text) =>
      choices.find((choice) => choice.toLowerCase() === text.normalize("NFKC").toLowerCase()),
  };
}

const ID_TYPE = {
  description: `at most ${SCORE_ID_SCHEMA.maxLength} letters, digits and single hyphens, such as jasmine-flower`,
  parseValue(text) {
    const id = text.normalize("NFKC").toLowerCase();
    const isValid = id.length <= SCORE_ID_SCHEMA.maxLength && id.match(SCORE_ID_SCHEMA.pattern);
    return isValid ? id : undefined;
  },
};

const TECHNIQUE_LIST_TYPE = {
  description: `a comma-separated list of ${TECHNIQUE_IDS.join(", ")}`,
  parseValue(text) {
    const ids = text.match(/[^\s,，、]+/g)?.map(findTechniqueId) ?? [];
    return ids.includes(undefined) ? undefined : TECHNIQUE_IDS.filter((id) => ids.includes(id));
  },
};

const NAME_TYPE = createTextType(120);
const CHINESE_NAME_TYPE = createTextType(40);
const PINYIN_TYPE = createTextType(200);
const PARAGRAPH_TYPE = createTextType(2000);
const KEY_TYPE = createChoiceType(KEY_SCHEMA);

/**
 * The metadata of a score, by property. `name` is both the command-line option and the key in a
 * metadata file. A field without `defaultValue` is required.
 */
export const METADATA_FIELDS = {
  id: { name: "id", ...ID_TYPE },
  title: { name: "title", ...NAME_TYPE },
  titleChinese: { name: "title-chinese", ...CHINESE_NAME_TYPE, defaultValue: null },
  titlePinyin: { name: "title-pinyin", ...PINYIN_TYPE, defaultValue: null },
  composer: { name: "composer", ...NAME_TYPE },
  composerChinese: { name: "composer-chinese", ...CHINESE_NAME_TYPE, defaultValue: null },
  composerPinyin: { name: "composer-pinyin", ...PINYIN_TYPE, defaultValue: null },
  era: { name: "era", ...createChoiceType(ERA_SCHEMA) },
  difficulty: { name: "difficulty", ...createIntegerType(DIFFICULTY_SCHEMA) },
  key: { name: "key", ...KEY_TYPE },
  tempoBpm: { name: "tempo", ...createIntegerType({ minimum: 30, maximum: 240 }) },
  source: { name: "source", ...PARAGRAPH_TYPE },
  licence: { name: "licence", ...PARAGRAPH_TYPE },
  description: { name: "description", ...PARAGRAPH_TYPE, defaultValue: "" },
  kind: { name: "kind", ...createChoiceType(KIND_SCHEMA), defaultValue: "piece" },
  rank: { name: "rank", ...createIntegerType(RANK_SCHEMA), defaultValue: 10_000 },
  techniqueIds: { name: "techniques", ...TECHNIQUE_LIST_TYPE, defaultValue: [] },
  transposeToKey: { name: "transpose-to", ...KEY_TYPE, defaultValue: null },
};
