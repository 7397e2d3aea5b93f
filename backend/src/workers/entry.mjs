// Node 20 cannot start a thread on a TypeScript file. The packed backend has a bundle in this file's place.
import { register } from "tsx/esm/api";

register();

export default (await import("./recognise.ts")).default;
