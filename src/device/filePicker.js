import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { storageCalls } from "./storageCalls.js";

export const filePicker = storageCalls({
  async pick({ multiple = false } = {}) {
    // Android apps label CSV files with many types, so none is filtered out.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      multiple,
      copyToCacheDirectory: true,
    });
    // The app that provides a file need not give its size.
    return (assets ?? []).map(({ name, uri }) => ({ name, uri, size: new File(uri).size }));
  },
});
