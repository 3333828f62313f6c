import { createDatabase } from "../db/database.js";
import { createCacheService } from "./cache.service.js";
import { createProfileService } from "./profile.service.js";
import { createSessionService } from "./session.service.js";

// Each factory is handed the device, the database and the services above it.
const FACTORIES = {
  cache: createCacheService,
  session: createSessionService,
  profile: createProfileService,
};

export function createServices(device) {
  const services = { device, db: createDatabase() };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
}
