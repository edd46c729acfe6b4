export { DisclaimerBanner } from "./DisclaimerBanner";
export { DisclaimerLine } from "./DisclaimerLine";
export { HeaderWithBanner } from "./HeaderWithBanner";
export { OfflineBanner } from "./OfflineBanner";
