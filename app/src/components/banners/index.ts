export { DisclaimerBanner } from "./DisclaimerBanner";
export { DisclaimerLine } from "./DisclaimerLine";
export { OfflineBanner } from "./OfflineBanner";
