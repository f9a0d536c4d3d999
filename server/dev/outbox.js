/** A mailer that stores its messages in memory. */
export function createOutbox() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}
