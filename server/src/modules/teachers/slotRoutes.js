import { addDuration, DAY_MS, MINUTE_MS } from "../../durations.js";
import { EPOCH_MS_SCHEMA, parseInstant, resolveTimeZone } from "../../http/input.js";
import { createCursorDecoder, createPage } from "../../http/paging.js";
import { LESSON_DURATION_MIN } from "../bookings/rules.js";
import { assertApproved, loadOwnTeacher } from "./profiles.js";
import { findTeacher } from "./repository.js";
import * as schemas from "./schemas.js";
import { listOpenSlots, listOwnSlots } from "./slotRepository.js";
import { addSlot, deleteSlot } from "./slots.js";

const CALENDAR_DURATION_MS = 14 * DAY_MS;

const decodeCursor = createCursorDecoder([EPOCH_MS_SCHEMA]);

function createSlotView(slot) {
  return { bookingId: null, learnerName: null, durationMin: LESSON_DURATION_MIN, ...slot };
}

function createSlotPage(slots, limit, now) {
  const page = createPage(slots.map(createSlotView), limit, (slot) => [slot.startAt.getTime()]);
  return { ...page, serverTime: now };
}

function getPageStart(cursor, firstPageStart) {
  return cursor ? new Date(decodeCursor(cursor)[0]) : firstPageStart;
}

export default async function registerSlotRoutes(app) {
  app.addSchema(schemas.SLOT_SCHEMA);

  app.get("/teachers/:id/slots", { schema: schemas.LIST_OPEN_SLOTS_SCHEMA }, async (request) => {
    const { cursor, limit, until } = request.query;
    const now = app.clock.getNow();
    assertApproved(await findTeacher(app.pool, request.params.id));
    const slots = await listOpenSlots(app.pool, {
      teacherId: request.params.id,
      now,
      after: getPageStart(cursor, now),
      until: until ? parseInstant("until", until) : addDuration(now, CALENDAR_DURATION_MS),
      rowCount: limit + 1,
    });
    return createSlotPage(slots, limit, now);
  });

  app.get("/slots", { schema: schemas.LIST_OWN_SLOTS_SCHEMA }, async ({ user, query }) => {
    const now = app.clock.getNow();
    const teacher = await loadOwnTeacher(app, user);
    const slots = await listOwnSlots(app.pool, {
      teacherId: teacher.id,
      now,
      after: getPageStart(query.cursor, addDuration(now, -LESSON_DURATION_MIN * MINUTE_MS)),
      rowCount: query.limit + 1,
    });
    return createSlotPage(slots, query.limit, now);
  });

  app.post("/slots", { schema: schemas.CREATE_SLOT_SCHEMA }, async ({ user, body }, reply) => {
    const slot = await addSlot(app, await loadOwnTeacher(app, user), {
      startAt: parseInstant("startAt", body.startAt),
      timeZone: body.timeZone && resolveTimeZone(body.timeZone),
    });
    return reply.code(201).send(createSlotView(slot));
  });

  app.delete("/slots/:id", { schema: schemas.DELETE_SLOT_SCHEMA }, async (request, reply) => {
    await deleteSlot(app, await loadOwnTeacher(app, request.user), request.params.id);
    return reply.code(204).send();
  });
}
