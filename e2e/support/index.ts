export { expect } from "@playwright/test";
export { test } from "./fixtures";
export * from "./owners";
export * from "./phone";
export * from "./plans";
export * from "./pools";
export * from "./setup";
