import { ID_PARAMS_SCHEMA, INSTANT_SCHEMA, TIME_ZONE_SCHEMA } from "../../http/input.js";
import {
  BEARER_SECURITY,
  createListSchema,
  createObjectSchema,
  createTextSchema,
  ERROR_RESPONSES,
  PAGING_PROPERTIES,
} from "../../http/schemas.js";
import { CURRENCIES } from "../payments/currencies.js";
import { MAX_PHOTO_BYTES } from "./photos.js";
import { SPECIALITIES } from "./specialities.js";

const STRING = { type: "string" };
const INTEGER = { type: "integer" };
const STRINGS = { type: "array", items: STRING };
const NULLABLE_STRING = { type: ["string", "null"] };

export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;

// 14 days hold at most 448 slots, so one page is a whole calendar.
const SLOT_PAGING_PROPERTIES = {
  ...PAGING_PROPERTIES,
  limit: { type: "integer", minimum: 1, maximum: 500, default: 500 },
};

const TEACHER_PROPERTIES = {
  id: STRING,
  displayName: STRING,
  photoUrl: NULLABLE_STRING,
  school: STRING,
  bio: STRING,
  specialities: STRINGS,
  priceMinor: INTEGER,
  currency: STRING,
  currencyDigits: { ...INTEGER, description: "The price is priceMinor / 10 ** this" },
  rating: { type: "number", description: "The mean of the stars; 0 when ratingCount is 0" },
  ratingCount: INTEGER,
  approved: { type: "boolean" },
  nextSlotAt: { ...NULLABLE_STRING, format: "date-time" },
};

export const TEACHER_SCHEMA = { $id: "Teacher", ...createObjectSchema(TEACHER_PROPERTIES) };

export const TEACHING_PROFILE_SCHEMA = {
  $id: "TeachingProfile",
  ...createObjectSchema({
    ...TEACHER_PROPERTIES,
    userId: STRING,
    priceMinor: { type: ["integer", "null"], description: "Null until the profile is saved" },
    status: { type: "string", enum: ["pending", "approved", "suspended"] },
    specialityOptions: STRINGS,
    currencyOptions: {
      type: "array",
      items: createObjectSchema({
        code: STRING,
        digits: INTEGER,
        minPriceMinor: INTEGER,
        maxPriceMinor: INTEGER,
      }),
    },
  }),
};

export const SLOT_SCHEMA = {
  $id: "Slot",
  ...createObjectSchema({
    id: STRING,
    teacherId: STRING,
    startAt: INSTANT_SCHEMA,
    endAt: INSTANT_SCHEMA,
    durationMin: INTEGER,
    state: { type: "string", enum: ["open", "held", "booked"] },
    bookingId: { ...NULLABLE_STRING, description: "Set for the teacher's own booked slot" },
    learnerName: { ...NULLABLE_STRING, description: "Set for the teacher's own booked slot" },
  }),
};

const SLOT_LIST_SCHEMA = createObjectSchema({
  ...createListSchema({ $ref: "Slot#" }).properties,
  serverTime: INSTANT_SCHEMA,
});
const PROFILE_RESPONSES = { 200: { $ref: "TeachingProfile#" }, ...ERROR_RESPONSES };

export const LIST_TEACHERS_SCHEMA = {
  operationId: "listTeachers",
  summary: "Approved teachers, in the order in which they joined",
  querystring: {
    type: "object",
    properties: { speciality: createTextSchema({ maxLength: 40 }), ...PAGING_PROPERTIES },
  },
  response: { 200: createListSchema({ $ref: "Teacher#" }), ...ERROR_RESPONSES },
};

export const LIST_SPECIALITIES_SCHEMA = {
  operationId: "listSpecialities",
  summary: "The specialities that at least one approved teacher offers",
  response: { 200: createListSchema(STRING), ...ERROR_RESPONSES },
};

export const GET_TEACHER_SCHEMA = {
  operationId: "getTeacher",
  summary: "An approved teacher",
  params: ID_PARAMS_SCHEMA,
  response: { 200: { $ref: "Teacher#" }, ...ERROR_RESPONSES },
};

export const LIST_OPEN_SLOTS_SCHEMA = {
  operationId: "listTeacherSlots",
  summary: "A teacher's open slots that start before `until`, by default 14 days from now",
  params: ID_PARAMS_SCHEMA,
  querystring: { type: "object", properties: { until: INSTANT_SCHEMA, ...SLOT_PAGING_PROPERTIES } },
  response: { 200: SLOT_LIST_SCHEMA, ...ERROR_RESPONSES },
};

export const LIST_OWN_SLOTS_SCHEMA = {
  operationId: "listOwnSlots",
  summary: "The signed-in teacher's slots that have not ended",
  security: BEARER_SECURITY,
  querystring: { type: "object", properties: SLOT_PAGING_PROPERTIES },
  response: { 200: SLOT_LIST_SCHEMA, ...ERROR_RESPONSES },
};

export const CREATE_SLOT_SCHEMA = {
  operationId: "createSlot",
  summary: "Adds a 45-minute slot, at most 180 days ahead",
  security: BEARER_SECURITY,
  body: {
    type: "object",
    required: ["startAt"],
    properties: { startAt: INSTANT_SCHEMA, timeZone: TIME_ZONE_SCHEMA },
  },
  response: { 201: { $ref: "Slot#" }, ...ERROR_RESPONSES },
};

export const DELETE_SLOT_SCHEMA = {
  operationId: "deleteSlot",
  summary: "Removes a slot that is neither held nor booked",
  security: BEARER_SECURITY,
  params: ID_PARAMS_SCHEMA,
  response: { 204: { type: "null", description: "Removed" }, ...ERROR_RESPONSES },
};

export const GET_PROFILE_SCHEMA = {
  operationId: "getTeachingProfile",
  summary: "The signed-in teacher's profile and approval status",
  security: BEARER_SECURITY,
  response: PROFILE_RESPONSES,
};

export const PUT_PROFILE_SCHEMA = {
  operationId: "putTeachingProfile",
  summary: "Saves the profile. Existing holds and bookings keep their price.",
  security: BEARER_SECURITY,
  body: createObjectSchema({
    school: createTextSchema({ minLength: 1, maxLength: 80 }),
    bio: createTextSchema({ minLength: 1, maxLength: 1000 }),
    specialities: {
      type: "array",
      items: { type: "string", enum: SPECIALITIES },
      minItems: 1,
      maxItems: 5,
      uniqueItems: true,
    },
    priceMinor: INTEGER,
    currency: { type: "string", enum: CURRENCIES.map(({ code }) => code) },
  }),
  response: PROFILE_RESPONSES,
};

export const PUT_PHOTO_SCHEMA = {
  operationId: "putTeachingPhoto",
  summary: "Replaces the photo with a JPEG, PNG or WebP image of at most 6 MiB and 50 megapixels",
  security: BEARER_SECURITY,
  body: createObjectSchema({
    data: { type: "string", maxLength: MAX_PHOTO_BASE64_LENGTH, description: "Base64" },
  }),
  response: PROFILE_RESPONSES,
};
