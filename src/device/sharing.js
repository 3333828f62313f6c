import { shareAsync } from "expo-sharing";

export const sharing = {
  share: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
