import { createAuthSessionService } from "./authSession";
import { createSecureStorageService } from "./secureStorage";

export function createAccountServices() {
  const secureStorage = createSecureStorageService();
  return { authSession: createAuthSessionService({ secureStorage }), secureStorage };
}
