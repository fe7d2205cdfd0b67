export * from "./pool";
export * from "./products";
export * from "./readings";
export * from "./results";
export * from "./situation";
export * from "./units";
export * from "./wording/numbers";
