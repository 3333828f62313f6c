/** With a full disk Android fails even to remove what is not there, which would block making room. */
export const removeSecret = (secrets, name) =>
  secrets.remove(name).catch(async (error) => {
    if ((await secrets.get(name)) !== null) throw error;
  });
