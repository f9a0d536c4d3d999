import { createPageOptions, registerPageSupport } from "../../pages/support.js";
import { findBooking } from "../bookings/repository.js";
import { RETURN_PATH, trySyncCheckout } from "./checkouts.js";
import { findPaymentBookingId } from "./repository.js";

const MESSAGES = {
  submitted: {
    title: "Checking your payment",
    text: "Yanzhu will show the result in a moment. Please do not pay again.",
  },
  cancelled: { title: "Payment not made", text: "Close this page to go back to Yanzhu." },
};

const RETURN_QUERY_SCHEMA = {
  type: "object",
  required: ["result"],
  properties: {
    result: { type: "string", enum: Object.keys(MESSAGES) },
    checkoutId: { type: "string", pattern: "^\\w{1,255}$" },
  },
};

export default async function registerReturnPageRoutes(app) {
  await registerPageSupport(app);

  // The payer often arrives before the webhook, so the page reads the checkout itself.
  const options = createPageOptions({ querystring: RETURN_QUERY_SCHEMA });
  app.get(RETURN_PATH, options, async ({ query }, reply) => {
    const bookingId = await findPaymentBookingId(app.pool, { checkoutId: query.checkoutId });
    if (bookingId) await trySyncCheckout(app, await findBooking(app.pool, bookingId));
    return reply.renderPage("paymentReturn", MESSAGES[query.result]);
  });
}
