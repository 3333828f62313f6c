import { Orientation, printAsync, printToFileAsync } from "expo-print";
import { storageCalls } from "./storageCalls.js";

// In points. The library's own default is US Letter, scaled on Android by the phone's font size.
const a4 = (landscape) => ({
  textZoom: 100,
  ...(landscape ? { width: 842, height: 595 } : { width: 595, height: 842 }),
});

export const printer = storageCalls({
  async toPdf(html, { landscape } = {}) {
    const { uri } = await printToFileAsync({ html, ...a4(landscape) });
    return uri;
  },
  async print(html, { landscape } = {}) {
    const orientation = landscape ? Orientation.landscape : Orientation.portrait;
    try {
      await printAsync({ html, orientation, ...a4(landscape) });
    } catch (error) {
      // How iOS says that the user closed the dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
});
