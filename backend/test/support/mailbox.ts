import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server that wants a password and keeps what it is sent. */
export async function startMailbox(options = {}) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === "p@ss"
        ? done(null, { user: username })
        : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _, done) =>
      done(
        address.startsWith("bounce") ? new Error("No such user") : undefined,
      ),
    async onData(stream, { envelope, secure }, done) {
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        secure,
        raw: await text(stream),
      });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    mails,
    smtp: {
      url: `smtp://rides:p%40ss@127.0.0.1:${listener.address().port}`,
      from: "Rides <rides@example.org>",
    },
    lastCode: () => /^(\d{6})\r?$/m.exec(mails.at(-1).raw)[1],
    close: () => new Promise((done) => server.close(done)),
  };
}
