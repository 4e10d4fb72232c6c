export { useDefaultDestination } from "./folders";
