import { ApiError } from "../../http/ApiError.js";
import { findScore } from "./repository.js";
import {
  GET_SCORE_SCHEMA,
  LIST_SCORES_SCHEMA,
  SCORE_SCHEMA,
  SCORE_SUMMARY_SCHEMA,
} from "./schemas.js";
import { searchScores } from "./search.js";

export default async function registerScoreRoutes(app) {
  app.addSchema(SCORE_SUMMARY_SCHEMA);
  app.addSchema(SCORE_SCHEMA);

  app.get("/scores", { schema: LIST_SCORES_SCHEMA }, (request) =>
    searchScores(app.pool, request.query),
  );

  app.get("/scores/:id", { schema: GET_SCORE_SCHEMA }, async (request) => {
    const { id } = request.params;
    const score = await findScore(app.pool, id);
    if (!score) throw new ApiError(404, "score_not_found", `No published score has the id ${id}`);
    return score;
  });
}
