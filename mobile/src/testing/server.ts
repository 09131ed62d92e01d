import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import { API_URL } from '@/api/apiUrl';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export const testConfig = {
  supportPhone: '+33199001234',
  mapStyleUrl: null,
  mapStyleDarkUrl: null,
  webUrl: 'https://app.cabriole.test',
};

export function apiUrl(path: string) {
  return `${API_URL}${path}`;
}

export const server = setupServer(http.get(apiUrl('/config'), () => HttpResponse.json(testConfig)));

export function mockGet(path: string, body: JsonBodyType) {
  server.use(http.get(apiUrl(path), () => HttpResponse.json(body)));
}

/** Answers with `reply` (204 if omitted) and returns the array that collects the request bodies. */
export function mockRequest(method: Method, path: string, reply?: JsonBodyType) {
  const requestBodies: unknown[] = [];
  server.use(
    http[method](apiUrl(path), async ({ request }) => {
      const text = await request.text();
      requestBodies.push(text ? JSON.parse(text) : null);
      return reply === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(reply);
    }),
  );
  return requestBodies;
}

export function mockError(
  method: Method,
  path: string,
  status: number,
  code: string,
  fields?: Record<string, string>,
) {
  server.use(
    http[method](apiUrl(path), () =>
      HttpResponse.json({ code, message: 'Server message', fields }, { status }),
    ),
  );
}

export function mockNetworkError(method: Method, path: string) {
  server.use(http[method](apiUrl(path), () => HttpResponse.error()));
}
