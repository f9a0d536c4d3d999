import { ApiError } from "../../http/ApiError.js";
import {
  EPOCH_MS_SCHEMA,
  normalizeRequiredText,
  normalizeText,
  resolveTimeZone,
} from "../../http/input.js";
import { createCursorDecoder, createPage } from "../../http/paging.js";
import { UUID_SCHEMA } from "../../http/schemas.js";
import { startPayment } from "../payments/checkouts.js";
import { createBookingView } from "./bookingView.js";
import { holdSlot, releaseHold } from "./holds.js";
import {
  cancelAsLearner,
  cancelAsTeacher,
  completeLesson,
  rateLesson,
  recordTeacherConfirmation,
} from "./lessons.js";
import { reportProblem } from "./problemReports.js";
import { findBooking, listBookings } from "./repository.js";
import { isHoldStale } from "./rules.js";
import * as schemas from "./schemas.js";

const decodeCursor = createCursorDecoder([EPOCH_MS_SCHEMA, UUID_SCHEMA]);

function getParticipantRole(booking, user) {
  if (booking.learnerId === user.id) return "learner";
  const wasPaid = booking.state !== "pending_payment" && booking.state !== "payment_failed";
  return booking.teacherUserId === user.id && wasPaid ? "teacher" : null;
}

export default async function registerBookingRoutes(app) {
  app.addSchema(schemas.BOOKING_SCHEMA);

  /** Returns the request's booking. To anyone but its participants, it does not exist. */
  async function loadBooking(request, requiredRole) {
    const booking = await findBooking(app.pool, request.params.id);
    const role = booking && getParticipantRole(booking, request.user);
    if (!role) throw new ApiError(404, "booking_not_found", "This booking was not found");
    if (requiredRole && role !== requiredRole) {
      throw new ApiError(403, "forbidden", `Only the lesson's ${requiredRole} can do this`);
    }
    return booking;
  }

  async function reloadView(booking) {
    return createBookingView(app, await findBooking(app.pool, booking.id));
  }

  async function listPage({ user, query }, role) {
    const rows = await listBookings(app.pool, {
      userId: user.id,
      role,
      period: query.period,
      now: app.clock.getNow(),
      sortKey: query.cursor && decodeCursor(query.cursor),
      rowCount: query.limit + 1,
    });
    const views = rows.map((booking) => createBookingView(app, booking));
    return createPage(views, query.limit, ({ startAt, id }) => [startAt.getTime(), id]);
  }

  app.get("/bookings", { schema: schemas.LIST_BOOKINGS_SCHEMA }, (request) =>
    listPage(request, "learner"),
  );

  app.get("/teaching/bookings", { schema: schemas.LIST_TEACHING_BOOKINGS_SCHEMA }, (request) =>
    listPage(request, "teacher"),
  );

  app.post("/bookings", { schema: schemas.CREATE_BOOKING_SCHEMA }, async (request, reply) => {
    const { booking, isCreated } = await holdSlot(app, {
      slotId: request.body.slotId,
      learnerId: request.user.id,
      timeZone: resolveTimeZone(request.body.timeZone),
    });
    return reply.code(isCreated ? 201 : 200).send(createBookingView(app, booking));
  });

  app.get("/bookings/:id", { schema: schemas.GET_BOOKING_SCHEMA }, async (request) => {
    const booking = await loadBooking(request);
    if (!isHoldStale(booking, app.clock.getNow())) return createBookingView(app, booking);
    // The payer is polling, so the result does not wait for the expiry job.
    await releaseHold(app, booking);
    return reloadView(booking);
  });

  app.post("/bookings/:id/pay", { schema: schemas.PAY_SCHEMA }, async (request) => {
    const booking = await loadBooking(request, "learner");
    const note = request.body?.note;
    return startPayment(app, booking, { note: note && normalizeText(note) });
  });

  app.post("/bookings/:id/release", { schema: schemas.RELEASE_SCHEMA }, async (request) => {
    const booking = await loadBooking(request, "learner");
    await releaseHold(app, booking);
    return reloadView(booking);
  });

  app.post("/bookings/:id/cancel", { schema: schemas.CANCEL_SCHEMA }, async (request) => {
    const booking = await loadBooking(request);
    if (booking.learnerId !== request.user.id) {
      const reason = normalizeRequiredText("reason", request.body?.reason ?? "");
      await cancelAsTeacher(app, booking.id, reason);
    } else if (booking.state === "pending_payment" || booking.state === "payment_failed") {
      await releaseHold(app, booking);
    } else {
      await cancelAsLearner(app, booking.id);
    }
    return reloadView(booking);
  });

  app.post("/bookings/:id/confirm", { schema: schemas.CONFIRM_SCHEMA }, async (request) => {
    const booking = await loadBooking(request, "teacher");
    await recordTeacherConfirmation(app, booking.id);
    return reloadView(booking);
  });

  app.post("/bookings/:id/complete", { schema: schemas.COMPLETE_SCHEMA }, async (request) => {
    const booking = await loadBooking(request, "teacher");
    await completeLesson(app, booking.id);
    return reloadView(booking);
  });

  app.put("/bookings/:id/rating", { schema: schemas.RATE_SCHEMA }, async (request) => {
    const booking = await loadBooking(request, "learner");
    await rateLesson(app, booking.id, request.body.stars);
    return reloadView(booking);
  });

  app.post("/bookings/:id/reports", { schema: schemas.REPORT_SCHEMA }, async (request, reply) => {
    const booking = await loadBooking(request);
    const message = normalizeRequiredText("message", request.body.message);
    await reportProblem(app, booking, { reporter: request.user, message });
    return reply.code(204).send();
  });
}
