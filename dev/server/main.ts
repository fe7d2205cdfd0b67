import { onShutdown } from "@/server/shutdown";
import { launchDevServer } from "./launch";

async function main() {
  const appUrl = process.env.APP_URL;
  const server = await launchDevServer({ appSignInUrl: appUrl ? `${appUrl}/sign-in` : undefined });
  onShutdown(server.close);
}

void main();
