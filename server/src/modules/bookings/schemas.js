import { ID_PARAMS_SCHEMA, INSTANT_SCHEMA, TIME_ZONE_SCHEMA } from "../../http/input.js";
import {
  BEARER_SECURITY,
  createListSchema,
  createObjectSchema,
  createTextSchema,
  ERROR_RESPONSES,
  PAGING_PROPERTIES,
  UUID_SCHEMA,
} from "../../http/schemas.js";

const STRING = { type: "string" };
const NULLABLE_STRING = { type: ["string", "null"] };
const BOOKING = { $ref: "Booking#" };

export const BOOKING_SCHEMA = {
  $id: "Booking",
  ...createObjectSchema({
    id: STRING,
    slotId: STRING,
    teacherId: STRING,
    teacherName: STRING,
    teacherSchool: STRING,
    teacherPhotoUrl: NULLABLE_STRING,
    learnerId: NULLABLE_STRING,
    learnerName: STRING,
    startAt: INSTANT_SCHEMA,
    endAt: INSTANT_SCHEMA,
    durationMin: { type: "integer" },
    note: STRING,
    priceMinor: { type: "integer" },
    currency: STRING,
    currencyDigits: { type: "integer", description: "The price is priceMinor / 10 ** this" },
    state: {
      type: "string",
      enum: [
        "pending_payment",
        "confirmed",
        "cancelled_by_learner",
        "cancelled_by_teacher",
        "completed",
        "payment_failed",
      ],
    },
    failureReason: {
      ...NULLABLE_STRING,
      description: "Set when state is payment_failed",
      enum: [
        "abandoned",
        "expired",
        "declined",
        "processor_unavailable",
        "teacher_unavailable",
        "amount_mismatch",
        null,
      ],
    },
    cancellationReason: NULLABLE_STRING,
    paymentStatus: {
      type: "string",
      enum: ["not_started", "open", "processing", "paid", "failed", "expired"],
    },
    paymentRef: NULLABLE_STRING,
    refundStatus: {
      ...NULLABLE_STRING,
      description: "Null when no refund is due",
      enum: ["pending", "succeeded", "failed", null],
    },
    holdExpiresAt: INSTANT_SCHEMA,
    cancellationDeadlineAt: INSTANT_SCHEMA,
    joinOpensAt: INSTANT_SCHEMA,
    joinClosesAt: INSTANT_SCHEMA,
    roomUrl: { ...NULLABLE_STRING, description: "Null outside the join window" },
    teacherConfirmedAt: { ...NULLABLE_STRING, format: "date-time" },
    stars: { type: ["integer", "null"] },
    createdAt: INSTANT_SCHEMA,
    serverTime: INSTANT_SCHEMA,
  }),
};

function createActionSchema(operationId, summary, { body, response = { 200: BOOKING } } = {}) {
  return {
    operationId,
    summary,
    security: BEARER_SECURITY,
    params: ID_PARAMS_SCHEMA,
    ...(body && { body }),
    response: { ...response, ...ERROR_RESPONSES },
  };
}

function createOptionalBodySchema(properties) {
  return { type: ["object", "null"], properties };
}

function createBookingListSchema(operationId, summary) {
  return {
    operationId,
    summary,
    security: BEARER_SECURITY,
    querystring: {
      type: "object",
      properties: {
        period: { type: "string", enum: ["upcoming", "past", "all"], default: "all" },
        ...PAGING_PROPERTIES,
      },
    },
    response: { 200: createListSchema(BOOKING), ...ERROR_RESPONSES },
  };
}

export const LIST_BOOKINGS_SCHEMA = createBookingListSchema(
  "listBookings",
  "The user's lessons as a learner, with their active holds",
);

export const LIST_TEACHING_BOOKINGS_SCHEMA = createBookingListSchema(
  "listTeachingBookings",
  "The paid lessons that the user teaches",
);

export const CREATE_BOOKING_SCHEMA = {
  operationId: "createBooking",
  summary: "Holds a slot for 10 minutes. Repeating it returns the same hold with status 200.",
  security: BEARER_SECURITY,
  body: {
    type: "object",
    required: ["slotId"],
    properties: { slotId: UUID_SCHEMA, timeZone: TIME_ZONE_SCHEMA },
  },
  response: { 200: BOOKING, 201: BOOKING, ...ERROR_RESPONSES },
};

export const GET_BOOKING_SCHEMA = createActionSchema("getBooking", "A booking of the user");

export const PAY_SCHEMA = createActionSchema(
  "payBooking",
  "Stores the note and returns the payment page, which is the same on every call",
  {
    body: createOptionalBodySchema({ note: createTextSchema({ maxLength: 300 }) }),
    response: { 200: createObjectSchema({ paymentUrl: STRING, returnUrl: STRING }) },
  },
);

export const RELEASE_SCHEMA = createActionSchema(
  "releaseBooking",
  "Releases an unpaid hold. A paid booking is returned unchanged.",
);

export const CANCEL_SCHEMA = createActionSchema(
  "cancelBooking",
  "Cancels with a full refund: the learner until 24 hours before, the teacher with a reason",
  { body: createOptionalBodySchema({ reason: createTextSchema({ maxLength: 300 }) }) },
);

export const CONFIRM_SCHEMA = createActionSchema(
  "confirmBooking",
  "Records that the teacher expects the learner",
);

export const COMPLETE_SCHEMA = createActionSchema(
  "completeBooking",
  "The teacher marks a confirmed lesson that has started as completed",
);

export const RATE_SCHEMA = createActionSchema(
  "rateBooking",
  "Sets the learner's stars for a completed lesson",
  { body: createObjectSchema({ stars: { type: "integer", minimum: 1, maximum: 5 } }) },
);

export const REPORT_SCHEMA = createActionSchema(
  "reportBookingProblem",
  "Sends a participant's message to the operator",
  {
    body: createObjectSchema({ message: createTextSchema({ minLength: 1, maxLength: 1000 }) }),
    response: { 204: { type: "null", description: "Received" } },
  },
);
