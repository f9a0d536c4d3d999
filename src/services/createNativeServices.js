import { randomUUID } from "expo-crypto";
import { createHttpClient } from "@/api/httpClient";
import { createAccountServices } from "./accountServices";
import { getApiBaseUrl } from "./apiBaseUrl";
import { createAudioService } from "./audio";
import { createBookingServices } from "./bookingServices";
import { createClockService } from "./clock";
import { createDatabaseService } from "./database";
import { createFilesService } from "./files";
import { createKeepAwakeService } from "./keepAwake";
import { createLinkingService } from "./linking";
import { createMicrophoneService } from "./microphone";
import { createNetworkService } from "./network";
import { createOrientationService } from "./orientation";

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    httpClient: createHttpClient({ apiBaseUrl }),
    createId: randomUUID,
    audio: createAudioService(),
    clock: createClockService(),
    database: createDatabaseService(),
    files: createFilesService(),
    keepAwake: createKeepAwakeService(),
    linking: createLinkingService(),
    microphone: createMicrophoneService(),
    network: createNetworkService(),
    orientation: createOrientationService(),
    ...createAccountServices(),
    ...createBookingServices(),
  };
}
