export * from "./accountThunks";
export * from "./corporationThunks";
export * from "./eventThunks";
export * from "./importThunks";
export * from "./obligationThunks";
export { preferencesChanged } from "./preferencesSlice";
export { signOut, startSession } from "./sessionThunks";
export { syncAccount } from "./syncThunks";
export * from "./userThunks";
