import { randomUUID } from "node:crypto";
import { createHttpClient } from "@/api/httpClient";
import { createClockService } from "@/services/clock";
import { createFakeAccountServices } from "./fakes/accountServices";
import { createFakeAudio } from "./fakes/audio";
import { createFakeBookingServices } from "./fakes/bookingServices";
import { createMemoryDatabase } from "./fakes/database";
import { createFakeFiles } from "./fakes/files";
import { createFakeKeepAwake } from "./fakes/keepAwake";
import { createFakeMicrophone } from "./fakes/microphone";
import { createFakeNetwork } from "./fakes/network";
import { createFakeOrientation } from "./fakes/orientation";
import { createFakeServer } from "./fakes/server";

const API_BASE_URL = "https://api.test";

/** Returns the app's services as fakes, plus `server`, the fake API behind `httpClient`. */
export async function createFakeServices(overrides) {
  const network = createFakeNetwork();
  const server = createFakeServer(network);
  return {
    server,
    apiBaseUrl: API_BASE_URL,
    httpClient: createHttpClient({ apiBaseUrl: API_BASE_URL, adapter: server.adapter }),
    createId: randomUUID,
    audio: createFakeAudio(),
    clock: createClockService(),
    database: await createMemoryDatabase(),
    files: createFakeFiles(),
    keepAwake: createFakeKeepAwake(),
    linking: { openUrl: jest.fn(async () => {}) },
    microphone: createFakeMicrophone(),
    network,
    orientation: createFakeOrientation(),
    ...createFakeAccountServices(),
    ...createFakeBookingServices(),
    ...overrides,
  };
}
