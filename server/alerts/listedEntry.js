const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** JSON in ASCII alone, which takes one byte a character in memory and needs no encoding to be sent. */
export const asciiJson = (value) =>
  Buffer.from(JSON.stringify(value).replace(/[^\0-\x7f]/g, escaped)).toString();

const ALERT = {
  enumerable: true,
  get() {
    return JSON.parse(this.json);
  },
};

/**
 * An entry as the catalog holds it, without its notice. The eight fields are kept only as the
 * `json` that a reply sends, so each read of `alert` parses them: loops should use `id`.
 */
export class ListedEntry {
  #json;

  /** `shared` returns one copy of a text that many entries have. */
  constructor(
    { alert, source, number, revoked, maker, holder, models, keywords, revision, isPasted = false },
    shared,
  ) {
    this.#json = asciiJson(alert);
    this.id = alert.id;
    this.publishedAt = shared(alert.publishedAt);
    this.source = shared(source);
    this.number = number;
    this.revoked = revoked;
    this.maker = shared(maker);
    this.holder = shared(holder);
    this.models = models;
    this.keywords = keywords;
    this.revision = revision;
    this.isPasted = isPasted;
    Object.defineProperty(this, "alert", ALERT);
  }

  get json() {
    return this.#json;
  }
}
