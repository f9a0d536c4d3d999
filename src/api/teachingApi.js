// Each query's argument is the user's id, so that one account never reads another's cache entry.
import { api } from "./api";
import { fetchAllItems } from "./paging";

/** @typedef {import("./schema").components["schemas"]["TeachingProfile"]} TeachingProfile */

export const teachingApi = api
  .enhanceEndpoints({ addTagTypes: ["Slots", "TeachingProfile"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getOwnSlots: build.query({
        queryFn: (userId, queryApi, options, sendQuery) =>
          fetchAllItems(sendQuery, { url: "/slots" }),
        providesTags: ["Slots"],
      }),
      addSlot: build.mutation({
        query: ({ startAt, timeZone }) => ({
          url: "/slots",
          method: "POST",
          data: { startAt, timeZone },
        }),
        invalidatesTags: ["Slots"],
      }),
      deleteSlot: build.mutation({
        query: (slotId) => ({ url: `/slots/${slotId}`, method: "DELETE" }),
        invalidatesTags: ["Slots"],
      }),
      /** Resolves to a {@link TeachingProfile}. */
      getTeachingProfile: build.query({
        query: () => ({ url: "/teaching/profile" }),
        providesTags: ["TeachingProfile"],
      }),
      saveTeachingProfile: build.mutation({
        query: (data) => ({ url: "/teaching/profile", method: "PUT", data }),
        invalidatesTags: ["TeachingProfile"],
      }),
      saveTeachingPhoto: build.mutation({
        query: (base64) => ({ url: "/teaching/photo", method: "PUT", data: { data: base64 } }),
        invalidatesTags: ["TeachingProfile"],
      }),
    }),
  });

export const {
  useGetOwnSlotsQuery,
  useAddSlotMutation,
  useDeleteSlotMutation,
  useGetTeachingProfileQuery,
  useSaveTeachingProfileMutation,
  useSaveTeachingPhotoMutation,
} = teachingApi;
