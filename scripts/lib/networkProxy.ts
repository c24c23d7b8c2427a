import {once} from 'node:events';
import {
  createServer,
  request as httpRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {delay} from 'es-toolkit';
import type {EmulatorAddresses} from '../../src/shared/config/settings';
import {emulatorAddress, PROJECT_ID} from './emulatorAccess';
import {HOST} from './ports';
import {serveWebApp} from './webApp';

/**
 * - `refuse`: the connection breaks before the server gets the request.
 * - `silent`: the request vanishes and no answer comes.
 * - `swallow`: the server acts on it, but the answer is lost.
 * - `late`: no answer comes, and the server gets it at `deliverLate`.
 * - `expired`: answered as an expired token is.
 * - A number: passes after that many extra milliseconds.
 */
export type Fate =
  'pass' | 'refuse' | 'silent' | 'swallow' | 'late' | 'expired' | number;

export interface SeenRequest {
  path: string;
  body: string;
}

export const isCommit = ({path}: SeenRequest): boolean =>
  path.includes('documents:commit');

/** A bad mobile network between the app and the emulators, all on loopback. */
export class NetworkProxy {
  roundTripMs = 0;
  fateOf: (request: SeenRequest) => Fate = () => 'pass';
  /** Sees every answer of the server, also those that the app never gets. */
  onAnswer: (request: SeenRequest, answer: IncomingMessage) => void = () => {};

  private readonly server = createServer((request, response) => {
    this.handle(request, response).catch(() => response.destroy());
  });
  private late: (() => Promise<unknown>)[] = [];
  private web: {port: number; close(): Promise<void>} | undefined;

  /** With a build's folder it serves the app too: on one origin a browser sends no preflights, like a phone. */
  static async start(webFolder?: string): Promise<NetworkProxy> {
    const proxy = new NetworkProxy();
    await once(proxy.server.listen(0, HOST), 'listening');
    if (webFolder) {
      const {url, close} = await serveWebApp(webFolder, 0, proxy.address);
      proxy.web = {port: Number(new URL(url).port), close};
    }
    return proxy;
  }

  get address(): EmulatorAddresses {
    const {port} = this.server.address() as AddressInfo;
    return {
      host: HOST,
      authPort: port,
      firestorePort: port,
      functionsPort: port,
    };
  }

  get url(): string {
    return `http://${HOST}:${this.address.authPort}`;
  }

  async deliverLate(): Promise<void> {
    await Promise.allSettled(this.late.splice(0).map(deliver => deliver()));
  }

  async close(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await this.web?.close();
  }

  private emulatorPortFor(path: string): number | undefined {
    const {authPort, firestorePort, functionsPort} = emulatorAddress();
    if (/^\/(identitytoolkit|securetoken)\./.test(path)) return authPort;
    if (/^\/(v1\/|google\.firestore\.)/.test(path)) return firestorePort;
    return path.startsWith(`/${PROJECT_ID}/`) ? functionsPort : undefined;
  }

  private async handle(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {url: path = '/', method, headers} = request;
    const body = await buffer(request);
    const seen = {path, body: body.toString()};
    const emulatorPort = this.emulatorPortFor(path);
    const port = emulatorPort ?? this.web?.port;
    // The app's own files are on the phone, so the network never touches them.
    const fate = emulatorPort ? this.fateOf(seen) : 'pass';
    const oneWayMs = emulatorPort ? this.roundTripMs / 2 : 0;

    const forward = async (): Promise<IncomingMessage> => {
      const outgoing = httpRequest({
        host: HOST,
        port,
        path,
        method,
        headers,
        agent: false,
      });
      outgoing.on('error', () => response.destroy());
      const [answer] = (await once(outgoing.end(body), 'response')) as [
        IncomingMessage,
      ];
      this.onAnswer(seen, answer);
      return answer;
    };
    const forwardUnanswered = async (): Promise<unknown> =>
      buffer(await forward());

    if (!port || fate === 'refuse') return void response.destroy();
    if (fate === 'silent') return;
    if (fate === 'late') return void this.late.push(forwardUnanswered);
    if (fate === 'swallow')
      return forwardUnanswered().then(() => void response.destroy());
    if (fate === 'expired')
      return void response
        .writeHead(401)
        .end('{"error":{"status":"UNAUTHENTICATED"}}');

    await delay(oneWayMs + (fate === 'pass' ? 0 : fate));
    const answer = await forward();
    const later = (action: () => unknown): void =>
      void setTimeout(action, oneWayMs);
    later(() => response.writeHead(answer.statusCode ?? 502, answer.headers));
    answer.on('data', chunk => later(() => response.write(chunk)));
    answer.on('end', () => later(() => response.end()));
    answer.on('error', () => response.destroy());
    response.on('close', () => answer.destroy());
  }
}
