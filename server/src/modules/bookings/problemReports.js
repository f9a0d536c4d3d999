import { runInTransaction } from "../../database/pool.js";
import { ApiError } from "../../http/ApiError.js";
import { lockUser } from "./holds.js";
import { notifyProblemReported } from "./notices.js";

const MAX_REPORTS_PER_DAY = 10;

/** Stores a participant's report and e-mails it to the operator. */
export function reportProblem(app, booking, { reporter, message }) {
  return runInTransaction(app.pool, async (client) => {
    await lockUser(client, reporter.id);
    const { rowCount } = await client.query(
      `INSERT INTO problem_reports (booking_id, reporter_id, message, created_at)
       SELECT $1, $2, $3, $4
       WHERE (SELECT count(*) FROM problem_reports
              WHERE reporter_id = $2 AND created_at > $4::timestamptz - interval '24 hours') < $5`,
      [booking.id, reporter.id, message, app.clock.getNow(), MAX_REPORTS_PER_DAY],
    );
    if (rowCount === 0) {
      const refusal = "We have your reports from today and will reply by e-mail";
      throw new ApiError(429, "too_many_reports", refusal);
    }
    await notifyProblemReported(app, client, booking, { reporter, message });
  });
}

export async function listProblemReports(client, rowCount) {
  const { rows } = await client.query(
    `SELECT booking_id AS "bookingId", message, problem_reports.created_at AS "createdAt",
            COALESCE(email, parent_email) AS "contactEmail"
     FROM problem_reports JOIN users ON users.id = reporter_id
     ORDER BY problem_reports.created_at DESC LIMIT $1`,
    [rowCount],
  );
  return rows;
}
