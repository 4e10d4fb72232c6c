export { useDescribeLocation } from "./folders";
