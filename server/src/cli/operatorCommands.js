import { ApiError } from "../http/ApiError.js";
import { normalizeText } from "../http/input.js";
import { UUID_SCHEMA } from "../http/schemas.js";
import { refundBooking } from "../modules/bookings/operatorRefund.js";
import { listProblemReports } from "../modules/bookings/problemReports.js";
import { listFailedRefunds } from "../modules/bookings/repository.js";
import { formatPrice } from "../modules/payments/currencies.js";
import {
  approveTeacher,
  grantTeacherRole,
  suspendTeacher,
} from "../modules/teachers/administration.js";
import { listProfiles } from "../modules/teachers/repository.js";
import { UsageError } from "./runCommand.js";

const REPORT_COUNT = 50;
const DEFAULT_REFUND_REASON = "The lesson could not take place.";

/** Prints one tab-separated line per row. Control characters in users' text become spaces. */
function formatRows(rows, emptyText) {
  const lines = rows.map((row) => row.map((cell) => cell.replace(/\p{Cc}+/gu, " ")).join("\t"));
  return lines.join("\n") || emptyText;
}

function describeProfile({ email, status, displayName, school, priceMinor, currency, bio }) {
  const price = priceMinor === null ? "no profile" : formatPrice(priceMinor, currency);
  return [email ?? "", status, displayName, price, school, bio];
}

const COMMANDS = {
  "list-teachers": {
    summary: "Lists every teacher with their status and profile",
    async run(app) {
      const profiles = await listProfiles(app.pool, { now: app.clock.getNow() });
      return formatRows(profiles.map(describeProfile), "No teachers");
    },
  },
  "grant-teacher": {
    parameters: ["<email>"],
    summary: "Gives an account the teacher role",
    async run(app, email) {
      await grantTeacherRole(app, email);
      return `${email} is a teacher. Run approve-teacher once they have saved their profile.`;
    },
  },
  "approve-teacher": {
    parameters: ["<email>"],
    summary: "Lists a teacher for learners, or ends a suspension",
    async run(app, email) {
      await approveTeacher(app, email);
      return `${email} is approved.`;
    },
  },
  "suspend-teacher": {
    parameters: ["<email>"],
    summary: "Unlists a teacher, and cancels and refunds their upcoming lessons",
    async run(app, email) {
      const lessonCount = await suspendTeacher(app, email);
      return `${email} is suspended. Lessons cancelled with a refund: ${lessonCount}.`;
    },
  },
  "refund-booking": {
    parameters: ["<booking-id>", "[reason]"],
    summary: "Refunds one booking in full, or retries its failed refund",
    async run(app, bookingId, reason) {
      if (!new RegExp(UUID_SCHEMA.pattern).test(bookingId)) {
        throw new UsageError(`booking-id must be a UUID, received ${bookingId}`);
      }
      await refundBooking(app, bookingId, reason || DEFAULT_REFUND_REASON);
      return `The refund of booking ${bookingId} is queued. A running server sends it.`;
    },
  },
  "list-failed-refunds": {
    summary: "Lists the refunds that need attention",
    async run(app) {
      const rows = (await listFailedRefunds(app.pool)).map((booking) => [
        booking.id,
        booking.paymentRef,
        `${booking.paidMinor} minor units of ${booking.paidCurrency}`,
        booking.learnerEmail ?? "deleted account",
        booking.refundError,
      ]);
      return formatRows(rows, "No failed refunds");
    },
  },
  "list-reports": {
    summary: `Lists the latest ${REPORT_COUNT} problem reports`,
    async run(app) {
      const rows = (await listProblemReports(app.pool, REPORT_COUNT)).map((report) => [
        report.createdAt.toISOString(),
        report.bookingId,
        report.contactEmail,
        report.message,
      ]);
      return formatRows(rows, "No reports");
    },
  },
};

function formatSignature(name) {
  return [name, ...(COMMANDS[name].parameters ?? [])].join(" ");
}

export const USAGE = [
  "Usage: npm run operator -- <command>\n",
  ...Object.keys(COMMANDS).map(
    (name) => `  ${formatSignature(name).padEnd(38)}${COMMANDS[name].summary}`,
  ),
].join("\n");

/** Runs the command that `[name, ...values]` describes, and returns its output. */
export async function runOperatorCommand(app, [name, ...values]) {
  if (!Object.hasOwn(COMMANDS, name)) throw new UsageError(`Unknown command ${name}\n\n${USAGE}`);
  const { parameters = [], run } = COMMANDS[name];
  const requiredCount = parameters.filter((parameter) => parameter.startsWith("<")).length;
  if (values.length < requiredCount || values.length > parameters.length) {
    throw new UsageError(`Usage: npm run operator -- ${formatSignature(name)}`);
  }
  try {
    return await run(app, ...values.map(normalizeText));
  } catch (error) {
    throw error instanceof ApiError ? new UsageError(error.message) : error;
  }
}
