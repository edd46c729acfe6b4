import { Platform } from "react-native";

/** The phone app has no file features. */
export const SUPPORTS_FILES = Platform.OS === "web";

/** Saves `content` to the browser's downloads as `fileName`. Website only. */
export function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the browser's file chooser for `extensions` such as ".csv". Resolves with null if it is cancelled. */
export function pickFile(extensions: string[]): Promise<File | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = extensions.join();
  input.hidden = true;
  // Safari can drop the events of an input that is not in the document.
  document.body.append(input);
  const selection = new Promise<File | null>((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
  });
  input.click();
  return selection.finally(() => input.remove());
}
