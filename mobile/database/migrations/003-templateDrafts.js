// Each section and item has a row of its own, so that a keystroke writes one small row. "order"
// sorts the rows of one parent and can have gaps.
export const TEMPLATE_DRAFTS = `
  CREATE TABLE templateDrafts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    type TEXT NOT NULL,
    isEdited INTEGER NOT NULL
  ) STRICT;

  -- The template as it was when its draft began. A new template has no row.
  CREATE TABLE templateDraftBases (
    templateId TEXT PRIMARY KEY REFERENCES templateDrafts (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    items TEXT NOT NULL
  ) STRICT;

  CREATE TABLE templateDraftSections (
    id TEXT PRIMARY KEY,
    templateId TEXT NOT NULL REFERENCES templateDrafts (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    name TEXT NOT NULL
  ) STRICT;
  CREATE INDEX draftSectionsByTemplate ON templateDraftSections (templateId, "order");

  CREATE TABLE templateDraftItems (
    templateId TEXT NOT NULL,
    id TEXT NOT NULL,
    sectionId TEXT NOT NULL REFERENCES templateDraftSections (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL,
    guidance TEXT NOT NULL,
    required INTEGER NOT NULL,
    photoRequired INTEGER NOT NULL,
    PRIMARY KEY (templateId, id)
  ) STRICT;
  CREATE INDEX draftItemsBySection ON templateDraftItems (sectionId, "order");
`;
