import { createObjectSchema, ERROR_RESPONSES } from "../../http/schemas.js";

const response = { 200: createObjectSchema({ status: { enum: ["ok"] } }), ...ERROR_RESPONSES };

export default async function registerHealthRoutes(app) {
  app.get(
    "/health",
    {
      logLevel: "warn",
      config: { isDatabaseFree: true },
      schema: { operationId: "getHealth", summary: "Liveness", response },
    },
    async () => ({ status: "ok" }),
  );

  app.get(
    "/ready",
    {
      logLevel: "warn",
      schema: { operationId: "getReadiness", summary: "503 without the database", response },
    },
    async () => {
      await app.pool.query("SELECT 1");
      return { status: "ok" };
    },
  );
}
