import { updateRow } from "../../database/updateRow.js";

export async function insertPayment(client, bookingId, checkout) {
  await client.query(
    "INSERT INTO payments (booking_id, checkout_id, checkout_url) VALUES ($1, $2, $3)",
    [bookingId, checkout.id, checkout.url],
  );
}

export function updatePayment(client, bookingId, changes) {
  return updateRow(client, "payments", { bookingId }, changes);
}

export async function findPaymentBookingId(client, { checkoutId, paymentRef }) {
  const { rows } = await client.query(
    "SELECT booking_id FROM payments WHERE checkout_id = $1 OR payment_ref = $2",
    [checkoutId, paymentRef],
  );
  return rows[0]?.booking_id ?? null;
}
