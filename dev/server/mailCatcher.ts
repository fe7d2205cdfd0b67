import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Mail } from "@/server/dependencies";

export interface CaughtMail extends Mail {
  link?: string;
  token?: string;
  code?: string;
}

interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  caught: CaughtMail[];
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps what it is sent. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        const [link, token] = /http\S+token=(\w+)/.exec(text) ?? [];
        const [code] = /\b\d{6}\b/.exec(text) ?? [];
        const to = envelope.rcptTo.map(({ address }) => address).join(", ");
        const mail = { to, subject, text, html: html || "", link, token, code };
        caught.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    caught,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
