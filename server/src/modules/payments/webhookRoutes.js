import { ApiError } from "../../http/ApiError.js";
import { ERROR_RESPONSES } from "../../http/schemas.js";
import { findBooking } from "../bookings/repository.js";
import { syncCheckout } from "./checkouts.js";
import { scheduleRefundCheck } from "./refunds.js";
import { findPaymentBookingId } from "./repository.js";

const WEBHOOK_SCHEMA = {
  operationId: "receivePaymentWebhook",
  summary: "A signed event from the card processor",
  response: { 204: { type: "null", description: "Handled or ignored" }, ...ERROR_RESPONSES },
};

export default async function registerWebhookRoutes(app) {
  // The signature covers the exact bytes of the body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, async (_, body) => body);

  // An event only names what changed. The state is read back from the processor, so the order,
  // the repetition and the amounts of events do not matter.
  app.post("/payments/webhook", { schema: WEBHOOK_SCHEMA }, async (request, reply) => {
    const subject = app.paymentProcessor.readWebhook({
      rawBody: request.body ?? "",
      headers: request.headers,
      now: app.clock.getNow(),
    });
    if (!subject) {
      throw new ApiError(400, "invalid_signature", "The signature is missing, wrong or too old");
    }
    const bookingId = await findPaymentBookingId(app.pool, subject);
    if (bookingId && subject.checkoutId) {
      await syncCheckout(app, await findBooking(app.pool, bookingId));
    } else if (bookingId) {
      await scheduleRefundCheck(app, app.pool, bookingId);
    }
    return reply.code(204).send();
  });
}
