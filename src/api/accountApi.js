import { api } from "./api";

/** @typedef {import("./schema").components["schemas"]["Profile"]} Profile */

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `displayName`, `birthYear` or both, and resolves to a {@link Profile}. */
    updateProfile: build.mutation({
      query: (changes) => ({ url: "/me", method: "PATCH", data: changes }),
    }),
    getDeletionPreview: build.query({
      query: () => ({ url: "/me/deletion-preview" }),
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation({
      query: (password) => ({ url: "/me", method: "DELETE", data: { password } }),
    }),
  }),
});

export const { useGetDeletionPreviewQuery } = accountApi;
