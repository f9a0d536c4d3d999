import { ERROR_RESPONSES } from "../../http/schemas.js";
import { findBooking } from "../bookings/repository.js";
import { RETURN_PATH, trySyncCheckout } from "./checkouts.js";
import { findPaymentBookingId } from "./repository.js";

const MESSAGES = {
  submitted: { title: "Checking your payment", text: "Yanzhu shows the result in a moment." },
  cancelled: { title: "Payment not made", text: "Close this page to go back to Yanzhu." },
};

const RETURN_SCHEMA = {
  operationId: "getPaymentReturnPage",
  summary: "The page to which the card processor returns the payer",
  querystring: {
    type: "object",
    required: ["result"],
    properties: {
      result: { type: "string", enum: Object.keys(MESSAGES) },
      checkoutId: { type: "string", pattern: "^\\w{1,255}$" },
    },
  },
  response: {
    200: { description: "The page", content: { "text/html": { schema: { type: "string" } } } },
    ...ERROR_RESPONSES,
  },
};

function renderPage({ title, text }) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { margin: 0; padding: 30vh 24px 0; background: #FBF6EA; color: #1F2A3C; text-align: center; font-family: system-ui, sans-serif; }
  h1 { font-size: 1.4rem; }
  p { color: #5A6478; }
</style>
<main><h1>${title}</h1><p>${text}</p></main>
</html>`;
}

export default async function registerReturnRoutes(app) {
  app.get(RETURN_PATH, { schema: RETURN_SCHEMA }, async (request, reply) => {
    const { result, checkoutId } = request.query;
    const bookingId = await findPaymentBookingId(app.pool, { checkoutId });
    if (bookingId) await trySyncCheckout(app, await findBooking(app.pool, bookingId));
    return reply
      .type("text/html; charset=utf-8")
      .header("cache-control", "no-store")
      .send(renderPage(MESSAGES[result]));
  });
}
