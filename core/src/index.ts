export * from "./base";
export * from "./lunar";
