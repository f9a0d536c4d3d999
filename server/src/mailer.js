import nodemailer from "nodemailer";

// Requests wait for delivery, and nodemailer's defaults run to minutes.
const SMTP_TIMEOUT_MS = 10_000;

/** Returns a mailer whose `sendMail({ to, subject, text })` delivers through `smtpUrl`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return { sendMail: (message) => transport.sendMail(message) };
}
