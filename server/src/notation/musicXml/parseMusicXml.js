import { parse } from "musicxml-io";
import { createFileError, NotationError } from "../notationError.js";
import { buildScore } from "../score/buildScore.js";
import { assertBarCounts, assertHandCount } from "../score/limits.js";
import { getMetreTicks } from "../score/metres.js";
import { TICKS_PER_QUARTER } from "../score/model.js";
import {
  collapseWhitespace,
  describeUnsupportedSign,
  readCustomFields,
} from "../score/sourceText.js";
import { PartReader } from "./partReader.js";
import { createStaffEvents } from "./staffEvents.js";
import { listUnreadSigns } from "./unreadSigns.js";

const MAX_ENTRIES_PER_MEASURE = 600;
const CUSTOM_FIELD_PREFIX = "yanzhu:";

function parseDocument(xmlText) {
  // musicxml-io accepts a truncated document, which would import as a shorter piece.
  if (!/<\/score-partwise\s*>/.test(xmlText)) {
    throw createFileError("the file is not a complete partwise MusicXML score (<score-partwise>)");
  }
  try {
    return parse(xmlText);
  } catch (error) {
    throw createFileError(`invalid MusicXML: ${error.message.split("\n")[0]}`);
  }
}

function readMetadata({ metadata, credits = [] }) {
  const findCredit = (type) =>
    credits
      .find((credit) => credit.creditType?.includes(type))
      ?.creditWords?.map((words) => words.text)
      .join(" ");
  const custom = readCustomFields(
    (metadata.miscellaneous ?? [])
      .filter(({ name }) => name.startsWith(CUSTOM_FIELD_PREFIX))
      .map(({ name, value }) => [name.slice(CUSTOM_FIELD_PREFIX.length), value]),
  );
  const composer = metadata.creators?.find(({ type }) => type === "composer")?.value;
  // The printed credits come first: MuseScore leaves "Untitled score" in <work-title>.
  const title = findCredit("title") || metadata.workTitle || metadata.movementTitle;
  return {
    metadata: {
      title: collapseWhitespace(title),
      composer: collapseWhitespace(findCredit("composer") || composer),
      source: collapseWhitespace(metadata.source),
      licence: collapseWhitespace(metadata.rights?.join(" ")),
      ...custom.metadata,
    },
    problems: custom.problems,
  };
}

function readPart({ measures }) {
  const denseMeasure = measures.find(({ entries }) => entries.length > MAX_ENTRIES_PER_MEASURE);
  if (denseMeasure) {
    const message = `the bar has more than ${MAX_ENTRIES_PER_MEASURE} notes and directions`;
    throw new NotationError([{ barNumber: Number(denseMeasure.number) || null, message }]);
  }
  const reader = new PartReader();
  return { reader, measures: measures.map((measure) => reader.readMeasure(measure)) };
}

/** A measure lasts as long as its longest staff; one that holds only a bar rest is a full bar. */
function getMeasureTicks(parts, measureIndex) {
  const measures = parts.map((part) => part.measures[measureIndex]);
  const { metre } = measures[0].bar;
  const ticks = Math.max(...measures.map((measure) => measure.ticks));
  return ticks || (metre && getMetreTicks(metre)) || TICKS_PER_QUARTER;
}

function readStaff(parts, { measures }, staff) {
  const isOnStaff = (item) => item.staff === staff;
  return measures.map(({ bar, notes, directions }, measureIndex) => {
    const content = {
      notes: notes.filter(isOnStaff),
      directions: directions.filter(isOnStaff),
      measureTicks: getMeasureTicks(parts, measureIndex),
    };
    return { ...bar, events: createStaffEvents(content, bar) };
  });
}

/** Parses and validates MusicXML. Returns `{ metadata, score, notices }` or throws a NotationError. */
export function parseMusicXml(xmlText, options) {
  const document = parseDocument(xmlText);
  if (document.parts.length === 0) throw createFileError("the score has no notes");
  assertBarCounts(document.parts.map((part) => part.measures.length));
  const parts = document.parts.map(readPart);
  assertHandCount(parts.reduce((count, part) => count + part.reader.staffCount, 0));
  const hands = parts.flatMap((part) =>
    Array.from({ length: part.reader.staffCount }, (_, index) => readStaff(parts, part, index + 1)),
  );
  for (const { measureIndex, name } of listUnreadSigns(xmlText)) {
    hands[0].at(measureIndex)?.problems.push(describeUnsupportedSign(`<${name}>`));
  }
  const { fifths, tempo } = parts[0].reader;
  return buildScore({ ...readMetadata(document), hands, fifths, tempo }, options);
}
