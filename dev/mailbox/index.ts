import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { mailboxPage, type ReceivedMail } from "./page";

const LOOPBACK = "127.0.0.1";

export type Mailbox = {
  /** For the server's `SMTP_URL`. */
  smtpUrl: string;
  /** A page that lists the mails. */
  pageUrl: string;
  /** The first mail to this address that no earlier call has given. */
  nextMail(to: string): Promise<ReceivedMail>;
  close(): Promise<void>;
};

/** An SMTP server that keeps what it receives, and delivers nothing. */
export async function startMailbox({ smtpPort = 0, pagePort = 0 } = {}): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const given = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const link = text.match(/https?:\S+/)?.[0] ?? "";
        for (const { address } of envelope.rcptTo) mails.push({ to: address, subject, text, link });
        arrivals.emit("mail");
        done();
      }, done);
    },
  });
  // A sender that hangs up in mid-mail is no reason to stop.
  smtp.on("error", () => {});
  const page = createServer((_request, response) => {
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(mailboxPage(mails));
  });
  const servers = [smtp.listen(smtpPort, LOOPBACK), page.listen(pagePort, LOOPBACK)];
  await Promise.all(servers.map((server) => once(server, "listening")));
  const [smtpAt, pageAt] = servers.map((server) => (server.address() as AddressInfo).port);

  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtpAt}`,
    pageUrl: `http://${LOOPBACK}:${pageAt}`,
    async nextMail(to) {
      for (;;) {
        const mail = mails.find((candidate) => candidate.to === to && !given.has(candidate));
        if (mail) {
          given.add(mail);
          return mail;
        }
        await once(arrivals, "mail");
      }
    },
    async close() {
      page.close().closeAllConnections();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
