export * from "./account";
export * from "./codePages";
export * from "./codes";
export { MAX_EMAIL_LENGTH } from "./email";
export * from "./errors";
export * from "./refusals";
