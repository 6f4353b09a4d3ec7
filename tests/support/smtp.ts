import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

type Mail = { to: string; subject: string; text: string };

/** A real SMTP server on loopback. A message is in `inbox` before its sender hears that it was accepted. */
export async function startSmtp() {
  const inbox: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(address.startsWith("bounce") ? new Error("No such mailbox") : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of envelope.rcptTo) inbox.push({ to: address, subject, text });
        done();
      }, done);
    },
  });
  // A backend that is killed resets its connection.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
