import { writeFile } from "node:fs/promises";
import { generateRuleDocs } from "./rule-docs.ts";

for (const { path, content } of await generateRuleDocs()) {
  await writeFile(path, content);
  console.log(`Wrote ${path}`);
}
