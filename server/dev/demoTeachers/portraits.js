import sharp from "sharp";

const BACK_HAIR_PATHS = {
  bun: "M100 22a17 17 0 1 0 .1 0Z M62 92Q56 42 100 42T138 92Z",
  long: "M60 90Q56 40 100 40T140 90Q142 130 150 166H50Q58 130 60 90Z",
  bob: "M59 90Q56 40 100 40T141 90Q146 118 136 130H64Q54 118 59 90Z",
  short: "M64 92Q56 42 100 40Q146 40 136 92Z",
};
const FRINGE_PATHS = {
  bun: "M65 94Q62 48 100 48T135 94Q126 72 100 60Q74 72 65 94Z",
  long: "M64 100Q60 46 100 46T136 100Q130 76 114 62Q98 82 68 86Z",
  bob: "M64 98Q60 46 100 46T136 98L131 78Q100 72 69 78Z",
  short: "M65 92Q58 46 100 45Q142 44 135 92L129 70Q104 76 84 63Q72 70 69 90Z",
};
const GLASSES = `<g fill="none" stroke="#1F2A3C" stroke-width="1.8">
  <circle cx="86" cy="96" r="10"/><circle cx="114" cy="96" r="10"/><path d="M96 95q4-3 8 0M76 94l-9-3M124 94l9-3"/>
</g>`;
const EARRINGS = `<g fill="#F5BE3C"><circle cx="66" cy="107" r="3"/><circle cx="134" cy="107" r="3"/></g>`;

function drawPortrait({ background, hills, skin, hair, hairStyle, jacket, hasGlasses }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="14 12 172 172" width="512" height="512">
  <rect width="200" height="200" fill="${background}"/>
  <circle cx="160" cy="44" r="13" fill="#FFFFFF" opacity=".75"/>
  <path d="M0 150Q22 96 44 124T100 130T160 112T200 140V200H0Z" fill="${hills}"/>
  <path d="${BACK_HAIR_PATHS[hairStyle]}" fill="${hair}"/>
  <path d="M34 200Q34 156 70 147L88 141H112L130 147Q166 156 166 200Z" fill="${jacket}"/>
  <path d="M88 118h24v26q-12 10-24 0Z" fill="${skin}"/>
  <path d="M88 118h24v13q-12 9-24 0Z" fill="#8C271C" opacity=".14"/>
  <path d="M86 136Q96 140 100 149Q104 140 114 136L116 147Q100 160 84 147Z" fill="${jacket}" stroke="#FFF8E7" stroke-width="1.8" stroke-linejoin="round"/>
  <g fill="none" stroke="#F5BE3C" stroke-width="2.4" stroke-linecap="round"><path d="M93 163h14M93 174h14"/></g>
  <g fill="${skin}"><circle cx="67" cy="98" r="6"/><circle cx="133" cy="98" r="6"/>
    <path d="M67 86Q67 52 100 52T133 86V96Q131 128 100 131Q69 128 67 96Z"/></g>
  <path d="${FRINGE_PATHS[hairStyle]}" fill="${hair}"/>
  <g fill="#E8735F" opacity=".3"><ellipse cx="79" cy="109" rx="6" ry="4"/><ellipse cx="121" cy="109" rx="6" ry="4"/></g>
  <g fill="#1F2A3C"><ellipse cx="86" cy="96.5" rx="2.8" ry="3.3"/><ellipse cx="114" cy="96.5" rx="2.8" ry="3.3"/></g>
  <g fill="none" stroke-linecap="round" stroke-width="2">
    <path d="M80 88q6-3.5 12-1M108 87q6-2.5 12 1" stroke="${hair}"/>
    <path d="M98 107q2 2 4 0" stroke="#8C271C" opacity=".35"/>
  </g>
  <path d="M91 114q9 3 18 0q-2 8-9 8t-9-8Z" fill="#B5483A"/><path d="M93 115q7 2 14 0l-1 2.500q-6 1.5-12 0Z" fill="#FFFFFF"/>
  ${hasGlasses ? GLASSES : ""}${hairStyle === "short" ? "" : EARRINGS}
</svg>`;
}

/** Returns a PNG of a flat illustration of an invented person. */
export function renderPortrait(appearance) {
  return sharp(Buffer.from(drawPortrait(appearance)))
    .png()
    .toBuffer();
}
