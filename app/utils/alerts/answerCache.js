const INDEX = "alertAnswers";
const ANSWERS_KEPT = 300;

const nameOf = (key) => `alertAnswer:${key}`;

/** The latest answers, each under its own question. A full or missing store only means no cache. */
export function createAnswerCache(preferences, limit = ANSWERS_KEPT) {
  let writing = Promise.resolve();
  const keys = async () => (await preferences.read(INDEX)) ?? [];

  async function store(key, answer) {
    const latestFirst = [key, ...(await keys()).filter((other) => other !== key)];
    for (const oldest of latestFirst.splice(limit)) await preferences.remove(nameOf(oldest));
    await preferences.write(INDEX, latestFirst);
    await preferences.write(nameOf(key), answer);
  }

  const read = (key) => writing.then(() => preferences.read(nameOf(key))).catch(() => undefined);

  return {
    read,
    write: (key, answer) => (writing = writing.then(() => store(key, answer)).catch(() => {})),

    /** The first thing that `pick` finds in the answers whose key has the prefix, latest first. */
    async find(prefix, pick) {
      for (const key of await writing.then(keys).catch(() => [])) {
        const answer = key.startsWith(prefix) && (await read(key));
        const found = answer && pick(answer);
        if (found) return found;
      }
    },
  };
}
