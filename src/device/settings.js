import AsyncStorage from "@react-native-async-storage/async-storage";
import { storageCalls } from "./storageCalls.js";

export const settings = storageCalls({
  get: (name) => AsyncStorage.getItem(name),
  set: (name, text) => AsyncStorage.setItem(name, text),
  remove: (name) => AsyncStorage.removeItem(name),
  clear: () => AsyncStorage.clear(),
});
