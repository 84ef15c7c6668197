// From the outermost level of an outline to the innermost. null is a line with no marker.
const MARKER_LEVELS = [
  'heading',
  'upperCase',
  'level1',
  'level2',
  'level3',
  'code',
  'lowerCase',
  'bullet',
  'innerBullet',
  null,
];

// A table that shows its sections this often in one way is not searched for a weaker way.
const MIN_PATTERN_COUNT = 2;
const MIN_BLOCK_COUNT = 3;
const MAX_NAME_WORD_COUNT = 3;

function hasEmphasis({ line, itemStyle }, ...emphases) {
  return emphases.some((emphasis) => line[emphasis] && itemStyle.rareEmphases.includes(emphasis));
}

function lacksMarker({ line, nextLine, itemStyle }) {
  return (
    line.markerStyle === null && itemStyle.markerStyle !== null && Boolean(nextLine?.markerStyle)
  );
}

/** Returns true for a numbered heading above plain lines, but not a list's end or a lone "E. coli". */
function precedesUnmarkedLines({ previousLine, line, nextLine, itemStyle }) {
  return (
    line.markerStyle !== 'bullet' &&
    line.markerStyle !== previousLine?.markerStyle &&
    !nextLine.endsWithColon &&
    (!previousLine || itemStyle.listMarkerStyles.includes(line.markerStyle))
  );
}

function hasOuterMarker(context) {
  const { line, nextLine } = context;
  return (
    MARKER_LEVELS.indexOf(line.markerStyle) < MARKER_LEVELS.indexOf(nextLine?.markerStyle) &&
    (nextLine.markerStyle !== null || precedesUnmarkedLines(context))
  );
}

function canBeHeading(context) {
  const { line, nextLine, itemStyle } = context;
  if (line.isQuestion) {
    return false;
  }
  if (line.markerStyle === null || line.markerStyle !== itemStyle.markerStyle) {
    return line.isOutdented || !line.isSentence;
  }
  // Sections and items can be numbered alike, with the items starting again at 1.
  return line.isOutdented
    ? !line.isSentence
    : nextLine?.startsNumbering &&
        (itemStyle.startsTwice || hasEmphasis(context, 'isBold', 'isUpperCase', 'endsWithColon'));
}

function hasStrongIndicator(context) {
  return (
    context.line.isOutdented ||
    context.line.markerStyle === 'heading' ||
    hasOuterMarker(context) ||
    (context.itemStyle.startsTwice && context.nextLine?.startsNumbering) ||
    hasEmphasis(context, 'isBold', 'spansOtherColumn') ||
    (lacksMarker(context) && context.nextLine.startsNumbering)
  );
}

// From the most reliable to the least.
const WEAK_INDICATORS = [
  (context) => lacksMarker(context) && hasEmphasis(context, 'isUpperCase', 'endsWithColon'),
  (context) => lacksMarker(context) || hasEmphasis(context, 'endsWithColon'),
  (context) => hasEmphasis(context, 'isUpperCase'),
  (context) => hasEmphasis(context, 'lacksAnswerCells') && !context.nextLine.lacksAnswerCells,
];

function isShortName({ markerStyle, isQuestion, primaryCell }) {
  return (
    markerStyle === null && !isQuestion && primaryCell.text.split(' ').length <= MAX_NAME_WORD_COUNT
  );
}

function isAdjacent(line, nextLine) {
  return nextLine?.row.rowNumber === line?.row.rowNumber + 1;
}

/** Returns the first line of each block between empty rows, if all of those are short names. */
function listBlockHeadings(lines) {
  const startLines = lines.filter(
    (line, index) => !isAdjacent(lines[index - 1], line) && isAdjacent(line, lines[index + 1]),
  );
  const areNames =
    startLines.every(isShortName) && lines.filter(isShortName).length < lines.length / 2;
  return areNames && startLines.length >= MIN_BLOCK_COUNT ? startLines : [];
}

/**
 * Returns the set of `lines` that head the lines below them. `knownSectionCount` is the number of
 * sections that the table has in header rows or in a section column. Unless it `hasHeader`, its first
 * line can be a title.
 */
export function findHeadingLines(lines, itemStyle, { knownSectionCount, hasHeader }) {
  const contexts = lines
    .map((line, index) => ({
      line,
      nextLine: lines[index + 1],
      previousLine: lines[index - 1],
      itemStyle,
    }))
    .filter(canBeHeading);
  const innerContexts = contexts.filter(({ nextLine }) => nextLine && !nextLine.isOutdented);
  const headingLines = new Set(contexts.filter(hasStrongIndicator).map(({ line }) => line));
  const countSections = () =>
    knownSectionCount +
    innerContexts.filter(
      ({ line, nextLine }) => headingLines.has(line) && !headingLines.has(nextLine),
    ).length;

  // Sections start at the top of a table. A lone "PPE" or "The kit has:" further down is an item.
  function canBeSections([firstLine, secondLine]) {
    const followsTitle = !hasHeader && (secondLine !== undefined || firstLine?.endsWithColon);
    const startsAtTop =
      firstLine === lines[0] ||
      (firstLine === lines[1] && (headingLines.has(lines[0]) || followsTitle));
    return startsAtTop || (firstLine?.endsWithColon && secondLine?.endsWithColon);
  }

  const candidateLists = [
    ...WEAK_INDICATORS.map((hasIndicator) =>
      innerContexts.filter(hasIndicator).map(({ line }) => line),
    ),
    listBlockHeadings(lines),
  ];
  for (const candidates of candidateLists.filter(canBeSections)) {
    if (countSections() < MIN_PATTERN_COUNT) {
      candidates.forEach((line) => headingLines.add(line));
    }
  }
  return headingLines;
}
