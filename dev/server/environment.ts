import { loadDotEnv } from "@/server/settings";

loadDotEnv();

export const DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost:5432/halfjug";
export const API_PORT = Number(process.env.PORT || 3000);
export const APP_PORT = Number(process.env.APP_PORT || 8081);
