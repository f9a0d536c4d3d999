import { createApi } from "@reduxjs/toolkit/query/react";
import { sendApiQuery } from "./baseQuery";

/** The one API. Each domain adds its endpoints with `injectEndpoints`, and its tags with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery: sendApiQuery,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    getReadiness: build.query({ query: () => ({ url: "/ready" }) }),
  }),
});
