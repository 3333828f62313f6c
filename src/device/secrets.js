import * as SecureStore from "expo-secure-store";
import { keystoreError, translatingErrors } from "./errors.js";

// Android keeps one keystore key for each service, so a name that is lost takes no other with it.
const optionsFor = (name) => ({
  keychainService: `dehleez.${name}`,
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

export const secrets = translatingErrors(keystoreError, {
  get: (name) => SecureStore.getItemAsync(name, optionsFor(name)),
  set: (name, text) => SecureStore.setItemAsync(name, text, optionsFor(name)),
  remove: (name) => SecureStore.deleteItemAsync(name, optionsFor(name)),
});
