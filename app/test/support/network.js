import axios, { AxiosError } from "axios";

const realAdapter = axios.getAdapter("http");

const noAnswer = (config) => new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

function answerWith(config, status) {
  const response = {
    status,
    config,
    headers: {},
    data: { code: "unavailable", message: "Try again later" },
  };
  return new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** What can befall one request. `send` delivers it to the real server. */
export const FAULTS = {
  loseRequest: (config) => Promise.reject(noAnswer(config)),
  loseReply: (config, send) => send().then(() => Promise.reject(noAnswer(config))),
  repeat: (_, send) => send().then(send),
  status: (status) => (config) => Promise.reject(answerWith(config, status)),
  /** Keeps the request from the server until `release` settles. */
  delay: (release) => (_, send) => release.then(send),
};

/**
 * A stand-in for the way to the server, which can be set to delay, fail or refuse. Give its
 * `adapter` to `openPhone`. `choose(config)` picks the fault of a request that has none planned.
 */
export function faultyNetwork(choose = () => undefined) {
  const planned = [];
  const network = {
    isOffline: false,
    requests: [],

    /** The next requests to `route` meet these faults, one each. */
    plan: (route, ...faults) => planned.push(...faults.map((fault) => ({ route, fault }))),

    adapter(config) {
      if (network.isOffline) return FAULTS.loseRequest(config);
      network.requests.push(config);
      const index = planned.findIndex(({ route }) => config.url.startsWith(route));
      const fault = index >= 0 ? planned.splice(index, 1)[0].fault : choose(config);
      const send = () => realAdapter(config);
      return fault ? fault(config, send) : send();
    },
  };
  return network;
}
