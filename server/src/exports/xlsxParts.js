// The parts of an XLSX package (ECMA-376) other than its sheets.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET_SCHEMA = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_SCHEMA = `${SCHEMAS}/officeDocument/2006/relationships`;

const WORKBOOK_PART = {
  type: 'officeDocument',
  contentType: 'sheet.main',
  path: 'xl/workbook.xml',
};
const STYLES_PART = { type: 'styles', contentType: 'styles', path: 'xl/styles.xml' };

const STYLE_ATTRIBUTES = {
  integer: 'numFmtId="0" fontId="0" fillId="0"',
  heading: 'numFmtId="0" fontId="1" fillId="2" applyFont="1" applyFill="1"',
  // quotePrefix keeps a value such as =SUM(A1) as text even after the reader edits the cell.
  text: 'numFmtId="0" fontId="0" fillId="0" quotePrefix="1"',
  percentage: 'numFmtId="9" fontId="0" fillId="0" applyNumberFormat="1"',
  date: 'numFmtId="164" fontId="0" fillId="0" applyNumberFormat="1"',
  timestamp: 'numFmtId="165" fontId="0" fillId="0" applyNumberFormat="1"',
};

/** A cell refers to its style by the index in this list. */
export const CELL_STYLES = Object.keys(STYLE_ATTRIBUTES);

export function getSheetPath(sheetIndex) {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Adds the XML declaration to `markup`, and removes its indentation. */
export function buildXml(markup) {
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>${markup.replace(/\n */g, '')}`;
}

function buildContentTypes(parts) {
  const overrides = parts.map(
    ({ path, contentType }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${contentType}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join('')}
  </Types>`;
}

/** The targets are relative to `baseDirectory`, and the ids count from rId1. */
function buildRelationships(baseDirectory, parts) {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_SCHEMA}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    ${relationships.join('')}
  </Relationships>`;
}

function buildWorkbook(sheetNames) {
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_SCHEMA}" xmlns:r="${RELATIONSHIP_SCHEMA}">
    <bookViews><workbookView/></bookViews>
    <sheets>${sheets.join('')}</sheets>
  </workbook>`;
}

function buildStyles() {
  const formats = Object.values(STYLE_ATTRIBUTES).map(
    (attributes) => `<xf ${attributes} borderId="0" xfId="0" applyAlignment="1">
      <alignment horizontal="left" vertical="top" wrapText="1"/>
    </xf>`,
  );
  // Excel reserves the first two fills.
  return `<styleSheet xmlns="${SPREADSHEET_SCHEMA}">
    <numFmts count="2">
      <numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
      <numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/>
    </numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="3">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
      <fill><patternFill patternType="solid"><fgColor rgb="FFE3E8EF"/></patternFill></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${formats.length}">${formats.join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

/** Returns entries for generateZip. `sheetNames` must need no escaping. */
export function listPackageParts(sheetNames) {
  const sheetParts = sheetNames.map((_, index) => ({
    type: 'worksheet',
    contentType: 'worksheet',
    path: getSheetPath(index),
  }));
  const markupByPath = {
    '[Content_Types].xml': buildContentTypes([WORKBOOK_PART, STYLES_PART, ...sheetParts]),
    '_rels/.rels': buildRelationships('', [WORKBOOK_PART]),
    'xl/_rels/workbook.xml.rels': buildRelationships('xl/', [...sheetParts, STYLES_PART]),
    [WORKBOOK_PART.path]: buildWorkbook(sheetNames),
    [STYLES_PART.path]: buildStyles(),
  };
  return Object.entries(markupByPath).map(([path, markup]) => ({
    path,
    chunks: [buildXml(markup)],
  }));
}
