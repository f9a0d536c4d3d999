import { getErrorMessage } from "./errorMessages.js";

const MESSAGES_BY_CODE = {
  payment_starting: "The payment page is still opening. Tap Pay again.",
  booking_not_confirmed: "This lesson has already been cancelled or completed.",
  lesson_not_started: "A lesson can be marked completed once it has started.",
  too_many_reports: "You’ve sent a lot of reports today. Please try again tomorrow.",
  slot_overlaps: "This time overlaps another of your slots. Each lasts 45 minutes.",
  slot_in_past: "This time has already passed. Choose a later one.",
  slot_too_far_ahead: "Slots can be added up to 180 days ahead.",
  slot_held: "A learner is booking this time right now, so it can’t be deleted.",
  slot_booked: "This time has been booked. Cancel the lesson in Bookings instead.",
  teacher_suspended: "You can’t add slots while your profile is suspended.",
  photo_unreadable: "That photo couldn’t be read. Choose another.",
  photo_too_large: "That photo is too large. Choose a smaller one.",
};

export function getBookingErrorMessage(error) {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}
