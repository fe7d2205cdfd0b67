import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

const steady = (path, forward) => forward();

/**
 * The network between one phone and the server. `link.carry(path, forward)` decides what becomes of each request:
 * `forward()` gives the server's reply, and whatever `carry` gives is what the phone gets. Null drops the connection.
 */
export async function startFlakyLink(serverUrl) {
  const proxy = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await buffer(request);
    const sent = Object.entries(headers).filter(([name]) => ["authorization", "content-type"].includes(name));
    const forward = () => fetch(serverUrl + url, { method, headers: sent, body: body.length > 0 ? body : undefined });

    const path = url.split("?")[0];
    link.requests.push({ path, bytes: body.length });
    const reply = await link.carry(path, forward);
    if (!reply) return void response.destroy();
    response.writeHead(reply.status, { "Content-Type": reply.headers.get("Content-Type") ?? "text/plain" });
    response.end(Buffer.from(await reply.arrayBuffer()));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const link = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests: [],
    carry: steady,
    cut: () => void (link.carry = () => null),
    mend: () => void (link.carry = steady),
    /** Hands the next request for one path to `carry(forward)`. */
    once(wanted, carry) {
      link.carry = (path, forward) => {
        if (path !== wanted) return forward();
        link.mend();
        return carry(forward);
      };
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
  return link;
}

export const loseReply = (forward) => forward().then(() => null);
