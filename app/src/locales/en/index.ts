export { errors } from "./errors";
export { kit } from "./kit";
