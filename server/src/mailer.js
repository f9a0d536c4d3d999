import nodemailer from "nodemailer";

/** Returns a mailer whose `sendMail({ to, subject, text })` delivers through `smtpUrl`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl, { from: mailFrom });
  return { sendMail: (message) => transport.sendMail(message) };
}
