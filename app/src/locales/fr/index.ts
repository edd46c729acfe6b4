export { corporations } from "./corporations";
export { disclaimer } from "./disclaimer";
export { errors } from "./errors";
export { kit } from "./kit";
export { offline } from "./offline";
export { settings } from "./settings";
export { signIn } from "./signIn";
export { upcoming } from "./upcoming";
