export { default } from "../open";
