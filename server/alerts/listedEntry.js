const ALERT = {
  enumerable: true,
  get() {
    return JSON.parse(this.bytes);
  },
};

/**
 * An entry as the catalog holds it, without its notice. The eight fields are kept only as the
 * `bytes` that a reply sends, so each read of `alert` parses them: loops should use `id`.
 */
export class ListedEntry {
  #bytes;

  /** `shared` returns one copy of a text that many entries have. */
  constructor(
    { alert, source, number, revoked, maker, holder, models, keywords, revision },
    shared,
  ) {
    this.#bytes = Buffer.from(JSON.stringify(alert));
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
    Object.defineProperty(this, "alert", ALERT);
  }

  get bytes() {
    return this.#bytes;
  }
}
