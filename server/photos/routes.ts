import { Router } from "express";
import type { Dependencies } from "@/server/dependencies";

export function photoRoutes(_deps: Dependencies): Router {
  return Router();
}
