import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const TICKS_PER_SECOND = 10;

/** A poor link to a server on this machine. Its settings can change at any time. */
export class TcpProxy {
  /** Each connection dies once it has carried so many bytes, both ways together. */
  cutAfterBytes = Infinity;
  bytesPerSecond = Infinity;
  /** Connections that carry anything meanwhile fall silent for good. */
  hangs = false;
  bytesCarried = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((phone) => this.join(phone));

  private constructor(private readonly port: number) {}

  static async to(origin: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(Number(new URL(origin).port));
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    return proxy;
  }

  get origin(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close(): void {
    this.server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  private join(phone: Socket): void {
    const backend = connect(this.port, "127.0.0.1");
    const connection = { carried: 0, isSilent: false };
    for (const [from, to] of [
      [phone, backend],
      [backend, phone],
    ]) {
      this.sockets.add(from.setNoDelay().on("error", () => undefined));
      void this.pump(from, to, connection)
        .catch(() => undefined)
        .then(() => {
          this.sockets.delete(from);
          from.destroy();
          to.end();
        });
    }
  }

  private async pump(
    from: Socket,
    to: Socket,
    connection: { carried: number; isSilent: boolean },
  ): Promise<void> {
    for await (const chunk of from as AsyncIterable<Buffer>) {
      for (
        let at = 0;
        at < chunk.length && !(connection.isSilent ||= this.hangs);
      ) {
        const room = this.cutAfterBytes - connection.carried;
        const piece = chunk.subarray(
          at,
          at + Math.min(room, this.bytesPerSecond / TICKS_PER_SECOND),
        );
        if (this.bytesPerSecond < Infinity)
          await sleep((1000 * piece.length) / this.bytesPerSecond);
        to.write(piece);
        at += piece.length;
        connection.carried += piece.length;
        this.bytesCarried += piece.length;
        if (connection.carried >= this.cutAfterBytes) return;
      }
    }
  }
}
