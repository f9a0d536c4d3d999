import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import formbody from "@fastify/formbody";
import { Eta } from "eta";
import { PAYMENT_PAGE_PATH } from "./startFakeProcessor.js";

const TEST_CARDS = [
  { mode: "success", label: "Payment succeeds", lastDigits: "4242" },
  { mode: "decline", label: "Card is declined", lastDigits: "0002" },
  { mode: "failure", label: "Payment fails", lastDigits: "0119" },
  { mode: "hang", label: "Bank never answers", lastDigits: "0077" },
];
const FONT_PATH = "@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf";
// The preview's iframe cannot read a cross-origin address, which a web view reports by itself.
const NAVIGATION_SCRIPT = `<script>parent.postMessage({ type: "navigation", url: location.href }, "*")</script>`;

const eta = new Eta({ views: import.meta.dirname });

/** Formats by Intl's own minor-unit digits, independently of the server's currency table. */
function formatAmount({ amount_total: amount, currency }) {
  const format = new Intl.NumberFormat("en-US", { style: "currency", currency });
  return format.format(amount / 10 ** format.resolvedOptions().maximumFractionDigits);
}

function getRelativeUrl(url) {
  const { pathname, search } = new URL(url);
  return pathname + search;
}

function isPaymentPage({ url }) {
  return url.startsWith(PAYMENT_PAGE_PATH) || url.startsWith("/payments/return");
}

/** Makes the payment pages work inside the preview's iframe, and at a LAN address without TLS. */
function adaptPaymentResponses(app) {
  app.addHook("preSerialization", async (request, reply, payload) => {
    if (!payload.paymentUrl) return payload;
    const rebaseUrl = (url) => `http://${request.host}${getRelativeUrl(url)}`;
    return { paymentUrl: rebaseUrl(payload.paymentUrl), returnUrl: rebaseUrl(payload.returnUrl) };
  });
  app.addHook("onSend", async (request, reply, payload) => {
    if (!isPaymentPage(request)) return payload;
    reply.raw.removeHeader("content-security-policy");
    reply.raw.removeHeader("x-frame-options");
    const isHtml = reply.getHeader("content-type")?.startsWith("text/html");
    return isHtml ? payload + NAVIGATION_SCRIPT : payload;
  });
}

/** Serves the fake processor's payment page from the API's address, which phones can reach. */
export async function registerPaymentPage(app, { ledger, controls }) {
  adaptPaymentResponses(app);

  function sendPage(reply, session, { mode = controls.mode, isDeclined = false } = {}) {
    const html = eta.render("paymentPage", {
      cards: TEST_CARDS,
      amount: formatAmount(session),
      cancelUrl: getRelativeUrl(session.cancel_url),
      status: session.status,
      mode,
      isDeclined,
    });
    return reply.type("text/html; charset=utf-8").header("cache-control", "no-store").send(html);
  }

  function submitCard(request, reply) {
    const session = ledger.getSession(request.params.id);
    const card = TEST_CARDS.find(({ mode }) => mode === request.body?.mode);
    const mode = card?.mode ?? controls.mode;
    if (session.status === "expired") return sendPage(reply, session);
    if (session.status === "open") {
      if (mode === "decline") return sendPage(reply, session, { mode, isDeclined: true });
      ledger.submitPayment(session.id, mode);
    }
    const successUrl = session.success_url.replace("{CHECKOUT_SESSION_ID}", session.id);
    return reply.redirect(getRelativeUrl(successUrl), 303);
  }

  await app.register(
    async (pages) => {
      const font = readFileSync(createRequire(import.meta.url).resolve(FONT_PATH));
      await pages.register(formbody);
      pages.get("/font.ttf", (request, reply) => reply.type("font/ttf").send(font));
      pages.get("/:id", (request, reply) => sendPage(reply, ledger.getSession(request.params.id)));
      pages.post("/:id", submitCard);
    },
    { prefix: PAYMENT_PAGE_PATH },
  );
}
