// The real server with its invented hospital, and a way to reach it: Jest has no XMLHttpRequest.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { AxiosError } from "axios";

const CLI = path.resolve(__dirname, "../../../../server/cli.js");

export async function startDemoServer() {
  const child = spawn(process.execPath, [CLI, "demo"], {
    env: { PORT: "0", LOG_LEVEL: "error" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(child, "close");
  const url = await new Promise((resolve, reject) => {
    let printed = "";
    child.stdout.on("data", (text) => {
      const [, address] = (printed += text).match(/listening on (\S+?)\)?\n/) ?? [];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error("The demo server did not start")));
  });
  return { url, stop: () => child.kill() && ended };
}

/** An axios adapter over Node's HTTP client. */
export async function nodeAdapter(config) {
  const { baseURL, url, params = {}, method, headers, data, responseType } = config;
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const address = baseURL + url + (query.length ? `?${query.join("&")}` : "");
  const sent = request(address, { method, headers: headers.toJSON(), agent: false }).end(data);
  const [reply] = await once(sent, "response").catch((error) => {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
  });
  const bytes = await buffer(reply);
  const response = {
    config,
    status: reply.statusCode,
    headers: reply.headers,
    data: responseType === "arraybuffer" ? Uint8Array.from(bytes).buffer : bytes.toString(),
  };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError(reply.statusMessage, AxiosError.ERR_BAD_RESPONSE, config, sent, response);
}
