const SESSION_STATUSES = { open: "open", expired: "expired" };
const INTENT_STATUSES = { paid: "succeeded", processing: "processing", failed: "canceled" };

/** Refills the in-memory ledger from the database, so that payments survive a restart. */
export async function restorePayments(app, ledger) {
  const { rows } = await app.pool.query(
    `SELECT payments.*, price_minor, currency, hold_expires_at
     FROM payments JOIN bookings ON bookings.id = booking_id`,
  );
  const returnUrl = `${app.config.publicUrl}/payments/return`;
  for (const row of rows) {
    const intentStatus = INTENT_STATUSES[row.status];
    const paymentRef = row.payment_ref ?? `pi_${row.checkout_id}`;
    ledger.storeSession({
      id: row.checkout_id,
      object: "checkout.session",
      status: SESSION_STATUSES[row.status] ?? "complete",
      payment_status: row.status === "paid" ? "paid" : "unpaid",
      payment_intent: intentStatus ? { id: paymentRef, status: intentStatus } : null,
      url: row.checkout_url,
      amount_total: row.paid_minor ?? row.price_minor,
      currency: row.currency.toLowerCase(),
      client_reference_id: row.booking_id,
      success_url: `${returnUrl}?result=submitted&checkoutId={CHECKOUT_SESSION_ID}`,
      cancel_url: `${returnUrl}?result=cancelled`,
      expires_at: row.hold_expires_at.getTime() / 1000,
    });
    if (row.refund_status === "pending" || row.refund_status === "succeeded") {
      ledger.createRefund(paymentRef, "succeeded");
    }
  }
}
