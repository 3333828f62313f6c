import { createDatabase } from "../db/database.js";
import { createKeyring } from "../security/keyring.js";
import { createLockout } from "../security/lockout.js";
import { createVault } from "../security/vault.js";
import { createAccessService } from "./access.service.js";
import { createAreaService } from "./areas.service.js";
import { createAutosaveService } from "./autosave.service.js";
import { createBackupService } from "./backups.service.js";
import { createChildService } from "./children.service.js";
import { createCompileService } from "./compile.service.js";
import { createDecisionService } from "./decisions.service.js";
import { createExportService } from "./exports.service.js";
import { createHouseholdService } from "./households.service.js";
import { createImportService } from "./imports.service.js";
import { createListService } from "./lists.service.js";
import { createMoveService } from "./moves.service.js";
import { createOutboxService } from "./outbox.service.js";
import { createPageService } from "./pages.service.js";
import { createPairService } from "./pairs.service.js";
import { createPresenceService } from "./presence.service.js";
import { createProfileService } from "./profile.service.js";
import { createReportService } from "./reports.service.js";
import { createRoundService } from "./round.service.js";
import { createRowFileService } from "./rowFiles.service.js";
import { createSessionService } from "./session.service.js";

// Each factory is handed the device, the database and everything above it.
const FACTORIES = {
  keyring: createKeyring,
  lockout: createLockout,
  vault: createVault,
  outbox: createOutboxService,
  autosave: createAutosaveService,
  presence: createPresenceService,
  access: createAccessService,
  session: createSessionService,
  backups: createBackupService,
  profile: createProfileService,
  areas: createAreaService,
  households: createHouseholdService,
  children: createChildService,
  round: createRoundService,
  moves: createMoveService,
  rowFiles: createRowFileService,
  exports: createExportService,
  imports: createImportService,
  compile: createCompileService,
  decisions: createDecisionService,
  pairs: createPairService,
  lists: createListService,
  reports: createReportService,
  pages: createPageService,
};

export function createServices(device) {
  const services = { device, db: createDatabase() };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
}
