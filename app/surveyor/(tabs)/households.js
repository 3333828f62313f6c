export { HouseholdList as default } from "../../../src/components/households/HouseholdList.js";
