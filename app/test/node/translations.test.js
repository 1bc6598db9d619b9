import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { inProject } from "../../../scripts/lib/project.js";

const NOT_SOURCE = /(^|[\\/])(test|node_modules|dist|locales)[\\/]/;
const WORDING =
  /\b(?:t|phrase|invalid|forbidden|regression)\(\s*("(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*')/g;

const filesIn = (folder, pattern) =>
  readdirSync(inProject(folder), { recursive: true })
    .filter((name) => pattern.test(name) && !NOT_SOURCE.test(name))
    .map((name) => readFileSync(inProject(folder, name), "utf8"));

const unquote = (literal) =>
  literal.slice(1, -1).replace(/\\(.)/g, (_, escaped) => (escaped === "n" ? "\n" : escaped));
const phrases = new Set(
  ["app", "core", "server"]
    .flatMap((folder) => filesIn(folder, /\.jsx?$/))
    .flatMap((source) => [...source.matchAll(WORDING)].map(([, literal]) => unquote(literal))),
);
const portuguese = Object.assign(
  {},
  ...filesIn("app/locales/pt", /\.json$/).map((text) => JSON.parse(text)),
);

test("every phrase has its Portuguese", () => {
  assert.deepEqual(
    [...phrases].filter((text) => !portuguese[text]),
    [],
  );
});

test("a translation keeps its phrase's slots", () => {
  const slots = (text) => (text.match(/\{\{\w+\}\}/g) ?? []).sort();
  for (const [english, translated] of Object.entries(portuguese))
    assert.deepEqual(slots(translated), slots(english), english);
});

test("no translation is left over from a phrase that is gone", () => {
  assert.deepEqual(
    Object.keys(portuguese).filter((text) => !phrases.has(text)),
    [],
  );
});
