export { DisclaimerBanner } from "./DisclaimerBanner";
export { OfflineBanner } from "./OfflineBanner";
