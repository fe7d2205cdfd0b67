import { Router } from "express";
import type { Dependencies } from "@/server/dependencies";

export function coachRoutes(_deps: Dependencies): Router {
  return Router();
}
