import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Answer =
  | 'sends the range'
  | 'ignores the range'
  | 'drops the connection'
  | 'sends too little'
  | 'sends a sign-in page'
  | 'refuses'
  | 'stalls';

/** Serves one file on this machine. It gives the planned answers in turn, and then behaves. */
export async function startModelServer(file: Buffer) {
  const plan: Answer[] = [];
  const askedFrom: number[] = [];

  function respond(answer: Answer, range: Buffer, response: ServerResponse) {
    const half = range.subarray(0, range.length / 2);
    const partial = () => response.writeHead(206, { 'Content-Length': range.length });
    switch (answer) {
      case 'sends the range':
        return partial().end(range);
      case 'ignores the range':
        return response.end(file);
      case 'drops the connection':
        return partial().write(half, () => response.destroy());
      case 'sends too little':
        return response.writeHead(206).end(half);
      case 'sends a sign-in page':
        return response.end('<h1>Welcome to the hotel Wi-Fi</h1>');
      case 'refuses':
        return response.writeHead(503).end();
      case 'stalls':
        return partial().write(range.subarray(0, 1));
    }
  }

  const server = createServer((request, response) => {
    const [first = 0, last = Infinity] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    askedFrom.push(first);
    respond(plan.shift() ?? 'sends the range', file.subarray(first, last + 1), response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/model`,
    plan,
    askedFrom,
    stop: () => server.close().closeAllConnections(),
  };
}
