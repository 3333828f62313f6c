import { createDatabase } from "../db/core/database.js";
import { createKeyring } from "../security/keyring.js";
import { createLockout } from "../security/lockout.js";
import { createVault } from "../security/vault.js";
import { createAccessService } from "./account/access.service.js";
import { createAppLifecycleService } from "./account/appLifecycle.service.js";
import { createAreaService } from "./account/areas.service.js";
import { createBackupService } from "./account/backups.service.js";
import { createProfileService } from "./account/profile.service.js";
import { createSessionService } from "./account/session.service.js";
import { createCompileService } from "./compile/compile.service.js";
import { createDecisionService } from "./compile/decisions.service.js";
import { createImportService } from "./compile/imports.service.js";
import { createPlaceService } from "./compile/places.service.js";
import { createPossibleDuplicateService } from "./compile/possibleDuplicates.service.js";
import { createReceivedFileService } from "./compile/receivedFiles.service.js";
import { createReporterService } from "./compile/reporters.service.js";
import { createInboxService } from "./files/inbox.service.js";
import { createOutboxService } from "./files/outbox.service.js";
import { createFollowUpService } from "./followUps/followUps.service.js";
import { createExportService } from "./output/exports.service.js";
import { createListService } from "./output/lists.service.js";
import { createPrintService } from "./output/print.service.js";
import { createReportService } from "./output/reports.service.js";
import { createRowFileService } from "./output/rowFiles.service.js";
import { createCoverageService } from "./plan/coverage.service.js";
import { createPlanService } from "./plan/plans.service.js";
import { createAutosaveService } from "./survey/autosave.service.js";
import { createChildService } from "./survey/children.service.js";
import { createHouseholdListService } from "./survey/householdList.service.js";
import { createHouseholdService } from "./survey/households.service.js";
import { createHouseholdStateService } from "./survey/householdStates.service.js";
import { createMoveService } from "./survey/moves.service.js";
import { createLoadingService } from "./surveys/loading.service.js";
import { createSurveyService } from "./surveys/surveys.service.js";
import { createToConfirmService } from "./surveys/toConfirm.service.js";

// Each factory is handed the device, the database and everything above it.
const FACTORIES = {
  keyring: createKeyring,
  lockout: createLockout,
  vault: createVault,
  outbox: createOutboxService,
  inbox: createInboxService,
  autosave: createAutosaveService,
  appLifecycle: createAppLifecycleService,
  access: createAccessService,
  session: createSessionService,
  backups: createBackupService,
  profile: createProfileService,
  areas: createAreaService,
  householdStates: createHouseholdStateService,
  households: createHouseholdService,
  children: createChildService,
  householdList: createHouseholdListService,
  moves: createMoveService,
  rowFiles: createRowFileService,
  exports: createExportService,
  imports: createImportService,
  compile: createCompileService,
  decisions: createDecisionService,
  receivedFiles: createReceivedFileService,
  reporters: createReporterService,
  places: createPlaceService,
  possibleDuplicates: createPossibleDuplicateService,
  plans: createPlanService,
  coverage: createCoverageService,
  followUps: createFollowUpService,
  surveys: createSurveyService,
  toConfirm: createToConfirmService,
  loading: createLoadingService,
  lists: createListService,
  reports: createReportService,
  print: createPrintService,
};

export function createServices(device) {
  const services = { device, db: createDatabase() };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
}
