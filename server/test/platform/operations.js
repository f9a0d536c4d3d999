import { readFileSync } from "node:fs";

const openApi = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));

function createParameterSchema(parameters, location) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: "object",
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describeOperation(path, method, { operationId, parameters = [], requestBody }) {
  const [contentType, body] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const schemas = {
    params: createParameterSchema(parameters, "path"),
    query: createParameterSchema(parameters, "query"),
    ...(body && { body: body.schema }),
  };
  return { operationId, method: method.toUpperCase(), path, contentType, schemas };
}

/** Each operation of openapi.json, with a JSON schema for its `params`, `query` and `body`. */
export const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);
