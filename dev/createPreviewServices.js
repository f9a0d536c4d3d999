import { createHttpClient } from "@/api/httpClient";
import { createClockService } from "@/services/clock";
import { createNetworkService } from "@/services/network";
import { createAccountStandIns } from "./standIns/accountServices";
import { createAudioStandIn } from "./standIns/audio";
import { createBookingStandIns } from "./standIns/bookingServices";
import { createDatabaseStandIn } from "./standIns/database";
import { createFilesStandIn } from "./standIns/files";
import { createKeepAwakeStandIn } from "./standIns/keepAwake";
import { createMicrophoneStandIn } from "./standIns/microphone";
import { createOrientationStandIn } from "./standIns/orientation";

export async function createPreviewServices({ apiBaseUrl }) {
  return {
    apiBaseUrl,
    httpClient: createHttpClient({ apiBaseUrl }),
    createId: () => crypto.randomUUID(),
    audio: createAudioStandIn(),
    clock: createClockService(),
    database: createDatabaseStandIn(),
    files: await createFilesStandIn(),
    keepAwake: createKeepAwakeStandIn(),
    linking: { openUrl: async (url) => void window.open(url, "_blank", "noopener") },
    microphone: createMicrophoneStandIn(),
    network: createNetworkService(),
    orientation: createOrientationStandIn(),
    ...createAccountStandIns(),
    ...createBookingStandIns(),
  };
}
