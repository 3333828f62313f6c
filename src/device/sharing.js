import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { nameTakenError } from "./errors.js";
import { storageCalls } from "./storageCalls.js";

// Android's and iOS's codes for a folder picker that was closed.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export const sharing = {
  share: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
  shareText: async (message) => void (await Share.share({ message })),
  ...storageCalls({
    async saveToFolder(uri) {
      try {
        await new File(uri).copy(await Directory.pickDirectoryAsync());
        return true;
      } catch (error) {
        if (CANCELLED.includes(error.code)) return false;
        throw /already exists/i.test(error.message) ? nameTakenError(error) : error;
      }
    },
  }),
};
