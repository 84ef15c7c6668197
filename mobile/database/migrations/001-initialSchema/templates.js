export const TEMPLATES_SCHEMA = `
  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    type TEXT NOT NULL,
    version INTEGER NOT NULL,
    active INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    items TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentTemplates ON templates (syncState) WHERE syncState != 'synced';

  -- A completed inspection names its failed items by id, so the texts of removed items are kept.
  CREATE TABLE removedItems (
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (templateId, id)
  ) STRICT;
  CREATE TRIGGER keepRemovedItems AFTER UPDATE OF items ON templates WHEN NEW.items != OLD.items BEGIN
    INSERT INTO removedItems
    SELECT OLD.id, value ->> 'id', value ->> 'text' FROM json_each(OLD.items)
    WHERE value ->> 'id' NOT IN (SELECT value ->> 'id' FROM json_each(NEW.items))
    ON CONFLICT DO UPDATE SET text = excluded.text;
  END;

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

  -- Each section and item has a row of its own, so that a keystroke writes one small row. "order"
  -- sorts the rows of one parent and can have gaps.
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
