export const corporations = {
  title: "Corporations",
  search: "Search by name or number",
  count_one: "{{count}} corporation",
  count_other: "{{count}} corporations",
  sort: { label: "Sort by", deadline: "Deadline", name: "Name" },
  archivedSection: "Archived",
  archivedBadge: "Archived",
  noDeadline: "No pending deadline",
  summary: {
    window: "Next {{dayCount}} days",
    minimum: "{{count}}+ deadlines",
    dueSoon: "Within {{dayCount}} days",
  },
  empty: {
    title: "No corporations yet",
    message:
      "Enter a jurisdiction, an incorporation date and a year end. Jalon works out what to file, where and by when.",
    add: "Add your first corporation",
  },
  noMatch: { title: "No corporation matches", message: "Check the spelling, or try part of the name." },
};
