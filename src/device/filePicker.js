import { getDocumentAsync } from "expo-document-picker";
import { storageCalls } from "./storageCalls.js";

export const filePicker = storageCalls({
  async pick({ multiple = false } = {}) {
    // Android apps label CSV files with many types, so none is filtered out.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      multiple,
      // Android would copy on its main thread, and fail the whole pick for one file.
      copyToCacheDirectory: false,
    });
    // The app that provides a file need not give its size.
    return (assets ?? []).map(({ name, uri, size }) => ({ name, uri, size: size ?? 0 }));
  },
});
