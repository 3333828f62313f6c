const memories = new WeakMap();

/** A read that goes through every child to give a few rows. They are kept until the next write. */
export const rememberedRead = (db, question, work) =>
  db.read(async (sql) => {
    const writes = db.writeCount();
    if (memories.get(sql)?.writes !== writes) memories.set(sql, { writes, answers: new Map() });
    const { answers } = memories.get(sql);
    const key = JSON.stringify(question);
    if (!answers.has(key)) answers.set(key, await work(sql));
    return [...answers.get(key)];
  });
