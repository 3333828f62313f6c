import { keystoreError, noCipherError, unreadableError } from "../../src/device/errors.js";
import { diskFullError } from "../../src/utils/errors.js";

/** Every call of the device that returns a promise. */
const CALLS = {
  database: ["open"],
  secrets: ["get", "set", "remove"],
  settings: ["get", "set", "remove", "clear"],
  files: [
    "exists",
    "sizeOf",
    "freeSpace",
    "makeFolder",
    "list",
    "move",
    "copy",
    "release",
    "remove",
    "openWriter",
    "openReader",
  ],
  sharing: ["share", "shareText", "saveToFolder"],
  sharedFiles: ["take", "clear"],
  filePicker: ["pick"],
  datePicker: ["pick"],
  printer: ["toPdf", "print"],
  crypto: ["randomBytes", "sha256"],
  haptics: ["success", "error"],
  clock: ["yieldToScreen"],
  appState: ["hideFromSwitcher", "keepAwake"],
};

/** The calls that give a handle, whose own calls are named "connection.run" and so on. */
const HANDLES = {
  "database.open": "connection",
  "files.openWriter": "writer",
  "files.openReader": "reader",
};

const ERRORS = {
  error: () => new Error("Call to a native function has been rejected"),
  disk_full: diskFullError,
  unreadable: unreadableError,
  no_cipher: noCipherError,
  keystore: keystoreError,
};

const firstHalf = (data) => data.slice(0, Math.floor(data.length / 2));

/** Makes `device` one that can be told to fail, by wrapping its calls in place. */
export function injectFaults(device) {
  const interceptors = new Set();
  const openHandles = new Set();

  function wrap(part, kind, methods) {
    const real = { ...part };
    for (const method of methods) {
      const name = `${kind}.${method}`;
      async function callReal(args) {
        if (method === "close") openHandles.delete(real);
        const result = await real[method](...args);
        if (name in HANDLES) openHandles.add(wrap(result, HANDLES[name], Object.keys(result)));
        return result;
      }
      part[method] = (...args) => {
        const fail = (fault) => failAs(fault, { kind, name, args, real });
        const through = async ([first, ...rest]) =>
          first ? first({ name, args, fail, proceed: () => through(rest) }) : callReal(args);
        return through([...interceptors]);
      };
    }
    return real;
  }

  function intercept(interceptor) {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  Object.entries(CALLS).forEach(([kind, methods]) => wrap(device[kind], kind, methods));

  return {
    /**
     * Sends every call through `interceptor({ name, args, proceed, fail })`, whose result the app
     * gets. `proceed()` makes the call and `fail(fault)` fails it. Gives the function that stops.
     */
    intercept,

    /** Fails one call of this name, after letting `skip` of them through. */
    failNext(name, fault, { skip = 0 } = {}) {
      const stop = intercept((call) => {
        if (call.name !== name || skip-- > 0) return call.proceed();
        stop();
        return call.fail(fault);
      });
    },

    failAlways: (name, fault) =>
      intercept((call) => (call.name === name ? call.fail(fault) : call.proceed())),

    clear: () => interceptors.clear(),

    /** What the system does for a killed process: an open transaction is lost, files stay as they are. */
    async closeHandles() {
      const closing = [...openHandles];
      openHandles.clear();
      for (const handle of closing) await handle.close();
    },
  };
}

/** `fault` is a key of `ERRORS`, or "lost_entry" for a keystore that drops what it cannot decrypt. */
async function failAs(fault, { kind, name, args, real }) {
  if (fault === "lost_entry") {
    await real.remove(args[0]);
    return null;
  }
  if (fault === "disk_full") {
    if (name === "writer.write") await real.write(firstHalf(args[0]));
    if (kind === "connection" && (await real.isInTransaction())) await real.exec("ROLLBACK");
  }
  throw ERRORS[kind === "secrets" ? "keystore" : (fault ?? "error")]();
}
