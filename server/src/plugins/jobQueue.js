import fastifyPlugin from "fastify-plugin";
import { createJobQueue } from "../jobs/jobQueue.js";

export default fastifyPlugin(async function registerJobQueue(app) {
  app.decorate("jobQueue", createJobQueue(app.pool));
});
