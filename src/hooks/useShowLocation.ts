export { useShowLocation } from "./folders";
