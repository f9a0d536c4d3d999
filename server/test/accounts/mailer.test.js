import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { createSmtpMailer } from "../../src/mailer.js";

/** Accepts any message, and returns the lines that it has received. */
async function startSmtpServer(t) {
  const lines = [];
  const server = createServer((socket) => {
    let isInMessage = false;
    socket.write("220 ready\r\n");
    createInterface({ input: socket }).on("line", (line) => {
      lines.push(line);
      if (isInMessage && line !== ".") return;
      isInMessage = line === "DATA";
      socket.write(isInMessage ? "354 continue\r\n" : "250 ok\r\n");
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  return { lines, smtpUrl: `smtp://127.0.0.1:${server.address().port}` };
}

test("delivers a message to the server at smtpUrl, from mailFrom", async (t) => {
  const { lines, smtpUrl } = await startSmtpServer(t);
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: "Yanzhu <hello@yanzhu.example>" });

  await mailer.sendMail({ to: "mei@example.com", subject: "Subject", text: "Body" });

  assert.match(
    lines.join("\n"),
    /MAIL FROM:<hello@yanzhu.example>\nRCPT TO:<mei@example.com>\n[^]*\nBody\n/,
  );
});
