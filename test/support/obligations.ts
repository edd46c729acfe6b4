export function findRow(rows, ruleCode, dueDate) {
  return rows.find((row) => row.ruleCode === ruleCode && (dueDate === undefined || row.dueDate === dueDate));
}

export function listDueDates(rows, ruleCode) {
  return rows.filter((row) => row.ruleCode === ruleCode).map((row) => row.dueDate);
}
