import { createSecureStorageService } from "./secureStorage";

export function createAccountServices() {
  return { secureStorage: createSecureStorageService() };
}
