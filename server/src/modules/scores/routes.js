import { ApiError } from "../../http/ApiError.js";
import { createResponseCache } from "../../http/responseCache.js";
import { findScore, findScoreVersion } from "./repository.js";
import {
  GET_SCORE_SCHEMA,
  LIST_SCORES_SCHEMA,
  SCORE_SCHEMA,
  SCORE_SUMMARY_SCHEMA,
} from "./schemas.js";
import { searchScores } from "./search.js";

const MAX_CACHED_SCORE_COUNT = 200;

function assertFound(value, id) {
  if (!value) throw new ApiError(404, "score_not_found", `No published score has the id ${id}`);
  return value;
}

export default async function registerScoreRoutes(app) {
  app.addSchema(SCORE_SUMMARY_SCHEMA);
  app.addSchema(SCORE_SCHEMA);

  app.get("/scores", { schema: LIST_SCORES_SCHEMA }, (request) =>
    searchScores(app.pool, request.query),
  );

  const sendCachedJson = createResponseCache({ maxEntryCount: MAX_CACHED_SCORE_COUNT });

  app.get("/scores/:id", { schema: GET_SCORE_SCHEMA }, async ({ params: { id } }, reply) => {
    const version = assertFound(await findScoreVersion(app.pool, id), id);
    return sendCachedJson(reply, `${id} ${version}`, async () =>
      assertFound(await findScore(app.pool, id), id),
    );
  });
}
