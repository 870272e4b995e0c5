import { api } from '@matchmaking/contract';
import { http } from '../../src/services/api/client';

const routes = Object.entries(api).map(([name, route]) => ({
  name,
  route,
  pattern: new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`),
}));
const answers = new Map();

/** An in-memory API that holds no rules: tests say what each route answers, and the contract checks it. */
export const server = {
  offline: false,
  delayMs: 0,
  /** Each request that arrived, as `{name, url, query, body, headers}`. */
  received: [],

  /** `reply` may be a function of the request. */
  answer(route, reply?) {
    answers.set(route, async (request) => {
      const data = typeof reply === 'function' ? await reply(request) : reply;
      return { status: route.reply ? 200 : 204, data: route.reply?.parse(data) };
    });
  },

  refuse(route, status, message, code = 'refused') {
    answers.set(route, () => ({ status, data: { code, message } }));
  },

  requestsTo(route) {
    return this.received.filter(({ name }) => api[name] === route);
  },

  reset() {
    answers.clear();
    Object.assign(this, { offline: false, delayMs: 0, received: [] });
  },
};

http.defaults.adapter = async (config) => {
  if (server.offline) throw new Error('Network Error');
  const { name, route } = routes.find(
    ({ route, pattern }) => route.method === config.method.toUpperCase() && pattern.test(config.url),
  );
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { name, url: config.url, query: config.params, body, headers: config.headers };
  server.received.push(request);
  if (server.delayMs) await new Promise((resolve) => setTimeout(resolve, server.delayMs));
  const response = (await answers.get(route)?.(request)) ?? {
    status: 404,
    data: { code: 'not_found', message: `No answer was set for ${name}.` },
  };
  return { ...response, config, headers: {} };
};
