import { createFileError } from "../notationError.js";
import { OMISSIONS } from "../score/omissions.js";

const FIELD_PATTERN = /^([A-Za-z+]):(.*)$/;
const INLINE_FIELD_NAMES = ["K", "L", "M", "P", "Q", "V"];
const CUSTOM_FIELD_PATTERN = /^%%yanzhu:(\S+)(.*)$/i;
const CONTENT_DIRECTIVE_PATTERN =
  /^(%%|I:)\s*((MIDI\s+)?transpose|propagate-accidentals|text|center|begintext|abc-include)\b/i;
const TRANSPOSING_FIELD_PATTERN = /(^|\[)[KV]:[^\]]*((transpose|octave|shift|sound)=|[a-z][+-]8)/;
const UNSUPPORTED_FIELD_NAMES = { m: "macros", s: "symbol lines" };
const LYRICS_PATTERN = /^w:/i;

function removeComment(line) {
  return line
    .replace(/(?<!\\)%.*$/, "")
    .trimEnd()
    .replace(/\\$/, "");
}

function getVoiceId(fieldValue) {
  return fieldValue.trim().split(/\s/)[0];
}

function getLineProblem(line) {
  if (CONTENT_DIRECTIVE_PATTERN.test(line)) return `directive "${line}" is not supported`;
  if (TRANSPOSING_FIELD_PATTERN.test(line)) {
    return "K: and V: fields must not transpose; write sounding pitches";
  }
  const fieldName = FIELD_PATTERN.exec(line)?.[1];
  if (fieldName in UNSUPPORTED_FIELD_NAMES) {
    return `${UNSUPPORTED_FIELD_NAMES[fieldName]} (${fieldName}:) are not supported; remove them`;
  }
}

/** Distributes `music`, in which every field is inline, over its `[V:id]` voices. */
function groupMusicByVoice(music, declaredVoiceIds) {
  const musicByVoiceId = new Map(declaredVoiceIds.map((id) => [id, ""]));
  const [leadingMusic, ...parts] = music.split(/\[V:([^\]]*)\]/);
  if (leadingMusic.trim()) musicByVoiceId.set(declaredVoiceIds[0] ?? "1", leadingMusic);
  for (let index = 0; index < parts.length; index += 2) {
    const id = getVoiceId(parts[index]);
    musicByVoiceId.set(id, `${musicByVoiceId.get(id) ?? ""} ${parts[index + 1]}`);
  }
  const voiceIds = [...musicByVoiceId.keys()].filter((id) => musicByVoiceId.get(id).trim());
  if (voiceIds.every((id) => /^\d+$/.test(id))) voiceIds.sort((first, second) => first - second);
  return voiceIds.map((id) => musicByVoiceId.get(id).trim());
}

/**
 * Splits an ABC file into its header and one line of music per voice. abcjs parses each voice
 * separately because it ends a tune at a blank line, loses annotations and tuplets at a line
 * break, and does not identify the voices of a line.
 */
export function splitVoices(text) {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  if (lines.filter((line) => line.startsWith("X:")).length > 1) {
    throw createFileError("the file holds several tunes (X: fields); use one file per tune");
  }
  const headerLines = [];
  const musicParts = [];
  const declaredVoiceIds = [];
  let keyLine;
  let hasMusic = false;

  for (const line of lines.map(removeComment).filter(Boolean)) {
    if (LYRICS_PATTERN.test(line)) continue;
    const [, name, value] = FIELD_PATTERN.exec(line) ?? [];
    const isMusic = !name || (keyLine && /^[A-Ga-gxz]:[|:]/.test(line));
    if (isMusic) {
      if (!keyLine) throw createFileError(`expected a K: field before the music "${line}"`);
      musicParts.push(line);
      hasMusic = true;
    } else if (name === "V" && !keyLine) declaredVoiceIds.push(getVoiceId(value));
    else if (name === "K" && !keyLine) keyLine = line;
    else if (name === "V" || (name === "P" && keyLine)) musicParts.push(`[${line}]`);
    else if (hasMusic && INLINE_FIELD_NAMES.includes(name)) musicParts.push(`[${line}]`);
    else if (name === "K") keyLine = line;
    else if (!["I", "X", ...Object.keys(UNSUPPORTED_FIELD_NAMES)].includes(name))
      headerLines.push(line);
  }
  if (!keyLine) throw createFileError("the file has no K: field, so it is not an ABC tune");

  return {
    header: ["X:1", ...headerLines, keyLine, ""].join("\n"),
    voices: groupMusicByVoice(musicParts.join(" "), declaredVoiceIds),
    customFields: lines.flatMap((line) => {
      const match = CUSTOM_FIELD_PATTERN.exec(line);
      return match ? [match.slice(1)] : [];
    }),
    problems: lines.map(getLineProblem).filter(Boolean),
    omissions: lines.some((line) => LYRICS_PATTERN.test(line)) ? [OMISSIONS.lyrics] : [],
  };
}
